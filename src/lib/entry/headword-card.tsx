import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhoneticPills } from "@/src/lib/audio/phonetic-pills";
import { Card } from "@/src/lib/components/card";
import { Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { groupBy } from "@/src/lib/dictionary/collections";
import type { MergedEntry } from "@/src/lib/lookup/merged-entry";
import { openEntry } from "@/src/lib/lookup/navigation";

import { HeadwordLinks } from "./headword-links";
import { HeadwordTitle } from "./headword-title";

export function HeadwordCard({ entry }: { entry: MergedEntry }): ReactElement {
  return (
    <Card style={styles.card}>
      <HeadwordTitle headword={entry.headword} variant="headword" />
      <PhoneticPills entry={entry} />
      <InflectionsAndExamTags entry={entry} />
      <HeadwordLinks
        lemma={entry.lemma}
        relatedHeadwords={entry.relatedHeadwords}
        onSelect={openEntry}
      />
    </Card>
  );
}

function InflectionsAndExamTags({ entry }: { entry: MergedEntry }): ReactElement | null {
  const { t } = useTranslation();
  if (entry.inflections.length === 0 && entry.examTags.length === 0) return null;

  const inflectionsByForm = groupBy(entry.inflections, ({ form }) => form);
  return (
    <View style={styles.details}>
      {Array.from(inflectionsByForm, ([form, inflections]) => (
        <Text key={form} variant="caption" color="secondaryText" style={styles.inflection}>
          {inflections.map(({ kind }) => t(`entry.inflections.${kind}`)).join(" / ")}{" "}
          <Text variant="caption">{form}</Text>
        </Text>
      ))}
      <View style={styles.examTags}>
        {entry.examTags.map((examTag) => (
          <Tag key={examTag} label={t(`entry.examTags.${examTag}`)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 12 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 6,
    marginTop: 2,
  },
  inflection: { maxWidth: "100%" },
  examTags: { flexDirection: "row", flexWrap: "wrap", gap: 6, maxWidth: "100%" },
});
