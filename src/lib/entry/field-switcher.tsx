import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { Chip } from "@/src/lib/components/chip";
import { spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

// Part of the previous chip stays visible, to show that the row scrolls.
const SELECTED_CHIP_INSET = 72;

interface FieldSwitcherProps {
  fieldIds: readonly string[];
  /** Undefined selects all fields. */
  selectedFieldId: string | undefined;
  onSelect: (fieldId?: string) => void;
  onCompare: () => void;
}

export function FieldSwitcher({
  fieldIds,
  selectedFieldId,
  onSelect,
  onCompare,
}: FieldSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { getFieldName } = useCatalogueNames();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedFieldId === undefined ? 0 : (chipOffsets[selectedFieldId] ?? 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <View style={[styles.row, { backgroundColor: colors.page }]}>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t("entry.fields")} style={styles.chips}>
          <Chip
            role="radio"
            label={t("entry.allFields")}
            isSelected={selectedFieldId === undefined}
            onPress={() => onSelect()}
          />
          {fieldIds.map((fieldId) => (
            <Chip
              key={fieldId}
              role="radio"
              label={getFieldName(fieldId)}
              isSelected={fieldId === selectedFieldId}
              onPress={() => onSelect(fieldId)}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [fieldId]: layout.x }))
              }
            />
          ))}
        </View>
      </ScrollView>
      <Button
        variant="tonal"
        isCompact
        icon="compare-horizontal"
        label={t("entry.compare")}
        onPress={onCompare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingRight: spacing.gutter,
    paddingVertical: 4,
  },
  chips: { flexDirection: "row", gap: 8, paddingLeft: spacing.gutter },
});
