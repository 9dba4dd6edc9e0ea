import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { describePackStatus } from "@/src/lib/packs/describe-pack-status";
import { getSavedFraction, type PackSummary } from "@/src/lib/packs/pack-summary";

interface PackStatusLineProps {
  summary: PackSummary;
  /** Shown when there is no download or update to report. */
  idleText: string;
}

export function PackStatusLine({ summary, idleText }: PackStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status } = summary;
  return (
    <View style={styles.lines}>
      <Text variant="caption" color={status === "failed" ? "error" : "secondaryText"}>
        {describePackStatus(summary, isOnline, t) ?? idleText}
      </Text>
      {(status === "downloading" || status === "paused") && (
        <ProgressBar fraction={getSavedFraction(summary)} label={t("packs.progress")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
});
