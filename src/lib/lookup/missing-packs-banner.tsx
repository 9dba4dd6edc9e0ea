import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { Card } from "@/src/lib/components/card";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { describePackAction, describePackStatus } from "@/src/lib/packs/describe-pack-status";
import { formatSize } from "@/src/lib/packs/format-size";
import { getSavedFraction, sumPackSizes } from "@/src/lib/packs/pack-summary";
import { useDownloadDictionaries, usePackState, usePackSummary } from "@/src/lib/packs/use-packs";

interface MissingPacksBannerProps {
  dictionaryIds: readonly string[];
  /** Why the user needs them. The default only counts them. */
  message?: string;
}

/** Offers those of `dictionaryIds` that are not installed, and shows their download. */
export function MissingPacksBanner({
  dictionaryIds,
  message,
}: MissingPacksBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const downloadDictionaries = useDownloadDictionaries();
  const isOnline = useIsOnline();
  const installed = usePackState((state) => state.installed);
  const dictionaries = useCatalogue().value?.dictionaries ?? [];
  const required = dictionaries.filter(({ id }) => dictionaryIds.includes(id));
  const missing = required.filter(({ id }) => !installed.has(id));
  // The packs that finish while the banner is mounted still count towards its progress.
  const [installedAtMount] = useState(installed);
  const summary = usePackSummary(
    required.filter(({ id }) => !installed.has(id) || !installedAtMount.has(id)),
  );
  if (missing.length === 0) return null;

  if (summary.status === "downloading") {
    const label = t("entry.missingPacks.downloading", { count: summary.downloadingCount });
    return (
      <Card style={styles.progress}>
        <Text variant="label">{label}</Text>
        <ProgressBar fraction={getSavedFraction(summary)} label={label} />
      </Card>
    );
  }

  const size = formatSize(sumPackSizes(missing));
  return (
    <Banner
      icon="cloud-download-outline"
      tone={summary.status === "failed" ? "error" : "accent"}
      message={message ?? t("entry.missingPacks.message", { count: missing.length })}
      detail={describePackStatus(summary, isOnline, t) ?? t("entry.missingPacks.size", { size })}
      action={{
        label:
          summary.status === "missing"
            ? t("entry.missingPacks.download")
            : describePackAction(summary, t),
        onPress: () => downloadDictionaries(missing.map(({ id }) => id)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingVertical: 12 },
});
