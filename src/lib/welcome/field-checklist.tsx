import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/src/lib/components/card";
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
  return (
    <>
      <Text variant="label" color="secondaryText" style={styles.hint}>
        {t("welcome.fields.hint")}
      </Text>
      <ListCard>
        {optionalFields.map((field) => (
          <FieldRow
            key={field.id}
            field={field}
            isChecked={chosenFieldIds.includes(field.id)}
            onPress={() => onToggle(field.id)}
          />
        ))}
      </ListCard>
      {includedFields.length > 0 && <SectionHeading title={t("welcome.fields.included")} />}
      <ListCard>
        {includedFields.map((field) => (
          <FieldRow key={field.id} field={field} isChecked />
        ))}
      </ListCard>
    </>
  );
}

interface FieldRowProps {
  field: FieldPacks;
  isChecked: boolean;
  onPress?: () => void;
}

function FieldRow({ field, isChecked, onPress }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={field.name}
      subtitle={describeFieldPacks(field, t)}
      leading={<FieldTile fieldId={field.id} />}
      trailing={
        <Icon
          name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isChecked && onPress ? "accent" : "secondaryText"}
        />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
