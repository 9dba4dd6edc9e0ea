import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";

import type { PlanOverview } from "./plans/use-plans";

/** The share of a plan's words that are learned. It is unknown without the plan's book. */
export function PlanProgressBar({ overview }: { overview: PlanOverview }): ReactElement | null {
  const { t } = useTranslation();
  const { learnedCount, wordCount, bookWords } = overview;
  if (!bookWords) return null;
  const fraction = wordCount === 0 ? 0 : learnedCount / wordCount;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} label={t("study.counts.learned")} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t("study.fraction", { part: learnedCount, total: wordCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  bar: { flex: 1 },
});
