import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { uniqueBy } from "@/src/lib/dictionary/collections";

interface HeadwordLinksProps {
  phrase?: string | null;
  lemma: string | null;
  relatedHeadwords: readonly string[];
  onSelect: (headword: string) => void;
}

/** Links from a headword to the phrase around it, its base form and its namesakes. */
export function HeadwordLinks({
  phrase,
  lemma,
  relatedHeadwords,
  onSelect,
}: HeadwordLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const links = [
    ...(phrase ? [{ label: t("entry.links.phrase"), headword: phrase }] : []),
    ...(lemma ? [{ label: t("entry.links.lemma"), headword: lemma }] : []),
    ...relatedHeadwords.map((headword) => ({ label: t("entry.links.related"), headword })),
  ];
  if (links.length === 0) return null;

  return (
    <View style={styles.links}>
      {uniqueBy(links, (link) => link.headword).map(({ label, headword }) => (
        <Touchable
          key={headword}
          aria-label={`${label} ${headword}`}
          onPress={() => onSelect(headword)}
          style={styles.link}
        >
          <Text variant="label" color="secondaryText" style={styles.text}>
            {label} <Text color="accent">{headword}</Text>
          </Text>
          <Icon name="chevron-right" size={18} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, marginBottom: -8 },
  link: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  text: { flexShrink: 1 },
});
