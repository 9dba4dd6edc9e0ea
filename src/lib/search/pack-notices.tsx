import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCatalogue, useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { Card } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { getSavedFraction } from "@/src/lib/packs/pack-summary";
import { usePackManager, usePackState, usePackSummary } from "@/src/lib/packs/use-packs";

export function openOfflinePacks(): void {
  router.push("/packs");
}

/** Shows the running downloads, else the failed ones, else that no pack is installed. */
export function DownloadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { installed, downloads } = usePackState((state) => state);
  const runningIds = [...downloads].flatMap(([id, { status }]) =>
    status === "downloading" ? [id] : [],
  );
  const failedIds = [...downloads].flatMap(([id, { status, failure }]) =>
    status === "failed" && failure !== "corrupt" ? [id] : [],
  );

  if (runningIds.length > 0) return <DownloadProgress dictionaryIds={runningIds} />;
  if (failedIds.length > 0) return <MissingPacksBanner dictionaryIds={failedIds} />;
  if (installed.size > 0) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      message={t("search.packs.none")}
      detail={t("search.packs.noneDetail")}
      action={{ label: t("search.packs.choose"), onPress: openOfflinePacks }}
    />
  );
}

function DownloadProgress({ dictionaryIds }: { dictionaryIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const installed = usePackState((state) => state.installed);
  const dictionaries = useCatalogue().value?.dictionaries ?? [];

  // Installed packs count as received, so that the bar does not restart after each one.
  const counted = dictionaries.filter(({ id }) => dictionaryIds.includes(id) || installed.has(id));
  const summary = usePackSummary(counted);
  const title = t("search.packs.downloading");
  return (
    <Card style={styles.progress}>
      <ListRow
        title={title}
        subtitle={t("search.packs.remaining", { count: dictionaryIds.length })}
        onPress={openOfflinePacks}
      />
      <ProgressBar fraction={getSavedFraction(summary)} label={title} />
    </Card>
  );
}

/** Offers the missing packs of `dictionaryIds`, except those that `CorruptPackNotice` offers. */
export function MissingPacksNotice({ dictionaryIds }: { dictionaryIds: string[] }): ReactElement {
  const downloads = usePackState((state) => state.downloads);
  const offeredIds = dictionaryIds.filter((id) => downloads.get(id)?.failure !== "corrupt");
  return <MissingPacksBanner dictionaryIds={offeredIds} />;
}

interface CorruptPackNoticeProps {
  /** The packs that a search could not read. Those that did not even open are always included. */
  failedDictionaryIds?: readonly string[];
}

export function CorruptPackNotice({
  failedDictionaryIds = [],
}: CorruptPackNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const packManager = usePackManager();
  const isOnline = useIsOnline();
  const { getDictionaryTitle } = useCatalogueNames();
  const downloads = usePackState((state) => state.downloads);
  const dictionaries = (useCatalogue().value?.dictionaries ?? [])
    .filter(
      ({ id }) => failedDictionaryIds.includes(id) || downloads.get(id)?.failure === "corrupt",
    )
    .filter(({ id }) => downloads.get(id)?.status !== "downloading");
  if (dictionaries.length === 0) return null;

  const titles = dictionaries.map(({ id }) => getDictionaryTitle(id));
  const downloadAction = {
    label: t("search.packs.downloadAgain"),
    onPress: () => void packManager.downloadPacks(dictionaries),
  };
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={t("search.packs.corrupt", { titles: titles.join(t("search.listSeparator")) })}
      detail={isOnline ? undefined : t("search.packs.corruptOffline")}
      action={isOnline ? downloadAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: 2 },
});
