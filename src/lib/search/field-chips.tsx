import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useCatalogueNames, useFields } from "@/src/lib/catalogue/use-catalogue";
import { Chip } from "@/src/lib/components/chip";
import { spacing } from "@/src/lib/theme/metrics";

import { useFieldFilter } from "./use-field-filter";

export const FieldChips = memo(function FieldChips() {
  const { t } = useTranslation();
  const fields = useFields();
  const { getFieldName } = useCatalogueNames();
  const { selectedFieldIds, toggleField, selectAllFields } = useFieldFilter();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label={t("search.allFields")}
        isSelected={selectedFieldIds.length === 0}
        onPress={selectAllFields}
      />
      {fields.map(({ id }) => (
        <Chip
          key={id}
          role="checkbox"
          label={getFieldName(id)}
          isSelected={selectedFieldIds.includes(id)}
          onPress={() => toggleField(id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: spacing.gutter },
});
