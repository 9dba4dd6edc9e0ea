import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import type { HeadwordForms } from "@/src/lib/lookup/headword-occurrences";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

/** The sentence kept with the favourite of `word`, if there is one. */
export function SavedSentence({ word }: { word: HeadwordForms }): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = useColors().inset;
  const favourite = useRecords(useUserData().favourites).find(
    ({ headword, deleted }) => headword === word.headword && !deleted,
  );
  if (!favourite?.sentence) return null;
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Text variant="tag" color="accent">
        {t("study.session.savedSentence")}
      </Text>
      <TappableText text={favourite.sentence} highlight={word} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 4, padding: 12, borderRadius: radii.card },
});
