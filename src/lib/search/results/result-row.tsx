import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Icon } from "@/src/lib/components/icon";
import { FieldTag, Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import type { TextVariant } from "@/src/lib/theme/metrics";

import type { FieldMeaning } from "./best-matches";
import { splitAtMatches } from "./highlight";
import type { SectionRow } from "./sections";

interface ResultRowProps {
  row: SectionRow;
  query: string;
  /** The part of the row in which `query` is highlighted. */
  matchTarget: "headword" | "gloss";
  onPress: () => void;
}

export function ResultRow({ row, query, matchTarget, onPress }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { headword, text = headword, pos, shortGloss, note, taggedFieldId, meanings } = row;
  const titleVariant = meanings ? "title" : "gloss";
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant={titleVariant} style={styles.text}>
            {matchTarget === "headword" ? highlightMatches(text, query, titleVariant) : text}
          </Text>
          {note && <Tag label={t(`search.notes.${note}`)} />}
        </View>
        {meanings ? (
          <FieldMeanings meanings={meanings} />
        ) : (
          <View style={[styles.line, styles.glossLine]}>
            <Text variant="label" color="secondaryText" numberOfLines={2} style={styles.text}>
              {pos !== "" && `${pos} `}
              {matchTarget === "gloss" ? highlightMatches(shortGloss, query, "label") : shortGloss}
            </Text>
            {taggedFieldId !== undefined && <NamedFieldTag fieldId={taggedFieldId} />}
          </View>
        )}
      </View>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </Touchable>
  );
}

function FieldMeanings({ meanings }: { meanings: readonly FieldMeaning[] }): ReactElement {
  return (
    <View style={styles.meanings}>
      {meanings.map(({ fieldId, terms }) => (
        <View key={fieldId} style={[styles.line, styles.glossLine]}>
          <Text style={styles.text}>{terms.join(" · ")}</Text>
          <NamedFieldTag fieldId={fieldId} />
        </View>
      ))}
    </View>
  );
}

function NamedFieldTag({ fieldId }: { fieldId: string }): ReactElement {
  const { getFieldName } = useCatalogueNames();
  return <FieldTag fieldId={fieldId} label={getFieldName(fieldId)} />;
}

function highlightMatches(text: string, query: string, variant: TextVariant): ReactNode[] {
  return splitAtMatches(text, query).map((segment, index) =>
    segment.isMatched ? (
      <Text key={index} variant={variant} color="accent" isBold>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 9 },
  texts: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  glossLine: { justifyContent: "space-between" },
  text: { maxWidth: "100%" },
  meanings: { gap: 6, paddingVertical: 4 },
});
