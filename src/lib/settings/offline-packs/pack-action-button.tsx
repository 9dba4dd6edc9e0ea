import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { describePackAction } from "@/src/lib/packs/describe-pack-status";
import { type PackSummary, selectNextDownloads } from "@/src/lib/packs/pack-summary";
import { usePackManager } from "@/src/lib/packs/use-packs";
import { MIN_TOUCH_TARGET } from "@/src/lib/theme/metrics";

interface PackActionButtonProps {
  /** The field or dictionary, for screen readers. */
  name: string;
  dictionaries: readonly Dictionary[];
  summary: PackSummary;
}

/** The next action for `dictionaries`, or a check mark when all are up to date. */
export function PackActionButton({
  name,
  dictionaries,
  summary,
}: PackActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const packManager = usePackManager();

  function startDownloads(): void {
    const state = packManager.store.state.getState();
    void packManager.downloadPacks(selectNextDownloads(dictionaries, state));
  }

  switch (summary.status) {
    case "installed":
      return (
        <View
          accessible
          role="img"
          aria-label={t("packs.isDownloaded", { name })}
          style={styles.checkMark}
        >
          <Icon name="check-circle" color="success" />
        </View>
      );
    case "missing":
      return (
        <IconButton
          icon="download"
          color="accent"
          label={`${t("packs.action.download")} ${name}`}
          onPress={startDownloads}
        />
      );
    case "downloading":
      return (
        <IconButton
          icon="pause-circle-outline"
          label={`${t("packs.action.pause")} ${name}`}
          onPress={() => packManager.pauseDownloads(dictionaries.map(({ id }) => id))}
        />
      );
    default: {
      const label = describePackAction(summary, t);
      return (
        <Button
          variant="tonal"
          isCompact
          label={label}
          aria-label={`${label} ${name}`}
          onPress={startDownloads}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  checkMark: { width: MIN_TOUCH_TARGET, alignItems: "center" },
});
