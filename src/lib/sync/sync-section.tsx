import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { describeError } from "@/src/lib/api/describe-error";
import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { formatDate, toDateString } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { useLanguage } from "@/src/lib/i18n/language";
import { usePendingCount } from "@/src/lib/user-data/use-user-data";

import { DuplicatePlansBanner } from "./duplicate-plans/duplicate-plans-prompts";
import type { SyncScheduler, SyncStatus } from "./sync-scheduler";

export function SyncSection({ scheduler }: { scheduler: SyncScheduler }): ReactElement {
  const { t } = useTranslation();
  const status = useStore(scheduler.store);
  const pendingCount = usePendingCount();
  return (
    <>
      <SectionHeading title={t("sync.title")} />
      <DuplicatePlansBanner scheduler={scheduler} />
      <ListCard>
        <StatusRow status={status} hasPendingChanges={pendingCount > 0} />
        <LastSyncRow lastSyncedAt={status.lastSyncedAt} />
        <ListRow
          title={t("sync.pendingChanges")}
          value={
            pendingCount > 0 ? t("sync.pendingCount", { value: pendingCount }) : t("sync.none")
          }
        />
        <Button
          icon="sync"
          label={t("sync.syncNow")}
          isPending={status.isSyncing}
          style={styles.button}
          onPress={() => void scheduler.requestSync()}
        />
      </ListCard>
    </>
  );
}

function StatusRow({
  status,
  hasPendingChanges,
}: {
  status: SyncStatus;
  hasPendingChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (status.error) {
    return (
      <ListRow
        title={describeError(status.error)}
        subtitle={t("sync.status.retryHint")}
        leading={<Icon name="cloud-off-outline" color="warning" />}
      />
    );
  }
  if (status.isSyncing || hasPendingChanges) {
    return (
      <ListRow
        title={t(status.isSyncing ? "sync.status.syncing" : "sync.status.pending")}
        leading={<Icon name="cloud-sync-outline" color="accent" />}
      />
    );
  }
  return (
    <ListRow
      title={t("sync.status.synced")}
      leading={<Icon name="cloud-check-outline" color="success" />}
    />
  );
}

function LastSyncRow({ lastSyncedAt }: Pick<SyncStatus, "lastSyncedAt">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  function formatTimestamp(timestamp: Date): string {
    const date = toDateString(timestamp);
    const time = timestamp.toLocaleTimeString(language, { hour: "numeric", minute: "2-digit" });
    return date === today
      ? t("sync.todayAt", { time })
      : `${formatDate(date, today, language)} ${time}`;
  }

  const value = lastSyncedAt === null ? t("sync.never") : formatTimestamp(new Date(lastSyncedAt));
  return <ListRow title={t("sync.lastSync")} value={value} />;
}

const styles = StyleSheet.create({
  button: { marginVertical: 14 },
});
