import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { Card } from "@/src/lib/components/card";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";
import { useDownloadDictionaries, usePackState } from "@/src/lib/packs/use-packs";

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
  const { installed, downloads } = usePackState((state) => state);
  const dictionaries = useCatalogue().value?.dictionaries ?? [];
  const missing = dictionaries.filter(({ id }) => dictionaryIds.includes(id) && !installed.has(id));
  if (missing.length === 0) return null;

  const started = missing.flatMap(({ id }) => downloads.get(id) ?? []);
  const sizeBytes = missing.reduce((sum, { packSizeBytes }) => sum + packSizeBytes, 0);
  if (started.some(({ status }) => status === "downloading")) {
    const label = t("entry.missingPacks.downloading", { count: missing.length });
    const receivedBytes = started.reduce((sum, download) => sum + download.receivedBytes, 0);
    return (
      <Card style={styles.progress}>
        <Text variant="label">{label}</Text>
        <ProgressBar fraction={receivedBytes / sizeBytes} label={label} />
      </Card>
    );
  }

  const hasFailed = started.some(({ status }) => status === "failed");
  return (
    <Banner
      icon="cloud-download-outline"
      tone={hasFailed ? "error" : "accent"}
      message={message ?? t("entry.missingPacks.message", { count: missing.length })}
      detail={
        hasFailed
          ? t("entry.missingPacks.failed")
          : t("entry.missingPacks.size", { megabytes: Math.ceil(sizeBytes / 100_000) / 10 })
      }
      action={{
        label: t(started.length > 0 ? "entry.missingPacks.resume" : "entry.missingPacks.download"),
        onPress: () => downloadDictionaries(missing.map(({ id }) => id)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingVertical: 12 },
});
