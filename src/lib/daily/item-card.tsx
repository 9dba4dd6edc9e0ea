import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Card } from "@/src/lib/components/card";
import { FieldTag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { MIN_TOUCH_TARGET } from "@/src/lib/theme/metrics";

import type { DailyItem } from "./daily-items";
import { TranslationContent } from "./translation-content";
import { WordContent } from "./word-content";

interface ItemCardProps {
  item: DailyItem;
  header: ReactNode;
  note?: ReactNode;
  footer?: ReactNode;
}

export function ItemCard({ item, header, note, footer }: ItemCardProps): ReactElement {
  const { fieldId, headword, entry, sourceEn, targetZh } = item;
  return (
    <Card style={styles.card}>
      {header}
      <View style={styles.body}>
        {headword !== null && entry !== null && (
          <>
            <WordContent headword={headword} fieldId={fieldId} entry={entry} />
            {note}
          </>
        )}
        {sourceEn !== null && targetZh !== null && (
          <TranslationContent
            sourceEn={sourceEn}
            targetZh={targetZh}
            fieldId={fieldId}
            note={note}
          />
        )}
        {footer}
      </View>
    </Card>
  );
}

interface ItemHeaderProps {
  item: DailyItem;
  /** Defaults to the item's field. */
  trailing?: ReactNode;
  /** Shown after the title. */
  children?: ReactNode;
}

export function ItemHeader({ item, trailing, children }: ItemHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text variant="caption" color="accent" isBold>
          {t(`daily.kind.${item.kind}`)}
        </Text>
        {children}
      </View>
      {trailing ?? <FieldTag fieldId={item.fieldId} label={getFieldName(item.fieldId)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  body: { gap: 12, marginTop: -4 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
    minHeight: MIN_TOUCH_TARGET,
    paddingTop: 14,
    paddingBottom: 8,
  },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 3, maxWidth: "100%" },
});
