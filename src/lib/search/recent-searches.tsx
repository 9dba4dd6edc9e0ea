import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/lib/components/chip";
import { IconButton } from "@/src/lib/components/icon-button";
import { Text } from "@/src/lib/components/text";
import { saveWithRetryToast, showToast } from "@/src/lib/components/toast";

import { mergeRecentSearches, useRecentSearches } from "./use-recent-searches";

// One for each kind of query: a word, a Chinese meaning, two wildcards and a misspelling.
const EXAMPLE_SEARCHES = ["cell", "带宽", "netw?rk", "*ology", "protocal"];

interface RecentSearchesProps {
  onSelect: (text: string) => void;
}

/** Shows example searches until the user has some of their own. */
export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation();
  const { value: searches, update } = useRecentSearches();
  if (!searches) return null;

  const clearSearches = async () => {
    await update(() => []);
    showToast(t("search.recent.cleared"), {
      label: t("common.undo"),
      onPress: () =>
        saveWithRetryToast(() => update((newer) => mergeRecentSearches(newer, searches))),
    });
  };

  const hasSearches = searches.length > 0;
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {t(hasSearches ? "search.recent.title" : "search.recent.examples")}
        </Text>
        {hasSearches && (
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            color="secondaryText"
            label={t("search.recent.clear")}
            onPress={() => saveWithRetryToast(clearSearches)}
          />
        )}
      </View>
      <View style={styles.chips}>
        {(hasSearches ? searches : EXAMPLE_SEARCHES).map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", minHeight: 36, paddingLeft: 4 },
  title: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
