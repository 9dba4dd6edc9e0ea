import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { formatSize } from "@/src/lib/packs/format-size";
import type { PackSummary } from "@/src/lib/packs/pack-summary";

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
        {describeStatus(summary, isOnline, t) ?? idleText}
      </Text>
      {(status === "downloading" || status === "paused") && (
        <ProgressBar fraction={getSavedFraction(summary)} label={t("packs.progress")} />
      )}
    </View>
  );
}

function describeStatus(summary: PackSummary, isOnline: boolean, t: TFunction): string | null {
  const { status, failure = "interrupted", savedBytes, requestedBytes } = summary;
  const percent = Math.floor(getSavedFraction(summary) * 100);
  switch (status) {
    case "downloading":
      return t("packs.status.downloading", {
        saved: formatSize(savedBytes),
        total: formatSize(requestedBytes),
      });
    case "paused":
      return t("packs.status.paused", { percent });
    case "outdated":
      return t("packs.status.outdated", { size: formatSize(summary.nextDownloadBytes) });
    case "failed": {
      const cause = failure === "interrupted" && !isOnline ? "offline" : failure;
      return t(`packs.failure.${cause}`, {
        percent,
        size: formatSize(requestedBytes - savedBytes),
      });
    }
    default:
      return null;
  }
}

function getSavedFraction({ savedBytes, requestedBytes }: PackSummary): number {
  // The partial file of an earlier version can be larger than the published pack.
  return Math.min(savedBytes / requestedBytes, 1);
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
});
