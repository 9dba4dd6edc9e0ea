import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Card } from "@/src/lib/components/card";
import { CopyButton } from "@/src/lib/components/copy-button";
import { Icon } from "@/src/lib/components/icon";
import { FieldTag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";

import type { Translation } from "./translation";

/** Keeps the translation in view. The whole source is in the token view. */
const MAX_SOURCE_LINE_COUNT = 4;

interface SourceCardProps {
  text: string;
  onEdit?: () => void;
}

export function SourceCard({ text, onEdit }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const card = (
    <Card style={styles.card}>
      <CardHeader title={t("translation.result.english")}>
        {onEdit && <Icon name="pencil-outline" size={20} color="secondaryText" />}
      </CardHeader>
      <Text accessibilityLanguage="en" variant="gloss" numberOfLines={MAX_SOURCE_LINE_COUNT}>
        {text}
      </Text>
    </Card>
  );
  if (!onEdit) return card;
  return (
    <Touchable aria-label={`${t("translation.result.edit")}: ${text}`} onPress={onEdit}>
      {card}
    </Touchable>
  );
}

export function TargetCard({ translation }: { translation: Translation }): ReactElement {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  const { targetZh, fieldId, engine } = translation;
  return (
    <Card style={styles.card}>
      <CardHeader title={t("translation.result.chinese")}>
        {fieldId !== null && <FieldTag fieldId={fieldId} label={getFieldName(fieldId)} />}
        <View style={styles.copyButton}>
          <CopyButton label={t("translation.result.copy")} text={targetZh} />
        </View>
      </CardHeader>
      <Text accessibilityLanguage="zh" variant="gloss" selectable style={styles.target}>
        {targetZh}
      </Text>
      {engine === "dictionary" && (
        <View style={styles.note}>
          <Icon name="information-outline" size={15} color="secondaryText" />
          <Text variant="tag" color="secondaryText" style={styles.noteText}>
            {t("translation.result.rough")}
          </Text>
        </View>
      )}
    </Card>
  );
}

function CardHeader({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="caption" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flexGrow: 1 },
  // Only the icon takes up space; the rest of the touch target overlaps the card's padding.
  copyButton: { margin: -12 },
  target: { lineHeight: 29 },
  note: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 2 },
  noteText: { flex: 1 },
});
