import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/src/lib/components/card";
import { CheckboxRow } from "@/src/lib/components/checkbox-row";
import { FieldTile } from "@/src/lib/components/field-tile";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import { describeFieldPacks, type FieldPacks } from "@/src/lib/packs/use-field-packs";

import { INCLUDED_FIELD_IDS } from "./first-run-fields";

interface FieldChecklistProps {
  fields: readonly FieldPacks[];
  chosenFieldIds: readonly string[];
  onToggle: (fieldId: string) => void;
}

export function FieldChecklist({
  fields,
  chosenFieldIds,
  onToggle,
}: FieldChecklistProps): ReactElement {
  const { t } = useTranslation();
  const optionalFields = fields.filter(({ id }) => !INCLUDED_FIELD_IDS.includes(id));
  const includedFields = fields.filter(({ id }) => INCLUDED_FIELD_IDS.includes(id));

  function getRowContent(field: FieldPacks) {
    const leading = <FieldTile fieldId={field.id} />;
    return { title: field.name, subtitle: describeFieldPacks(field, t), leading };
  }

  return (
    <>
      <Text variant="label" color="secondaryText" style={styles.hint}>
        {t("welcome.fields.hint")}
      </Text>
      <ListCard>
        {optionalFields.map((field) => (
          <CheckboxRow
            key={field.id}
            {...getRowContent(field)}
            isChecked={chosenFieldIds.includes(field.id)}
            onPress={() => onToggle(field.id)}
          />
        ))}
      </ListCard>
      {includedFields.length > 0 && <SectionHeading title={t("welcome.fields.included")} />}
      <ListCard>
        {includedFields.map((field) => (
          <ListRow
            key={field.id}
            {...getRowContent(field)}
            trailing={<Icon name="check" color="secondaryText" />}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
