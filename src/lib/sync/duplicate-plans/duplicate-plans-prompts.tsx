import { usePathname } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "@/src/lib/components/banner";
import { SESSION_PATH } from "@/src/lib/study/navigation";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { findDuplicatePlans } from "./duplicate-plans";
import { DuplicatePlansDialog } from "./duplicate-plans-dialog";
import type { SyncScheduler } from "../sync-scheduler";

interface PromptProps {
  scheduler: SyncScheduler;
}

/** Opens the dialog by itself, except while studying. "Later" lasts until the next launch. */
export function DuplicatePlansPrompt({ scheduler }: PromptProps): ReactElement | null {
  const bookId = useDuplicatedBookId();
  const [isPostponed, setIsPostponed] = useState(false);
  const isStudying = usePathname() === SESSION_PATH;
  // Until the first sync has finished, a plan may still lack its cards.
  const hasSynced = useStore(scheduler.store, (status) => status.lastSyncedAt !== null);
  if (bookId === undefined || isPostponed || isStudying || !hasSynced) return null;
  return (
    <DuplicatePlansDialog
      key={bookId}
      bookId={bookId}
      scheduler={scheduler}
      onPostpone={() => setIsPostponed(true)}
    />
  );
}

/** Leads back to a postponed choice. */
export function DuplicatePlansBanner({ scheduler }: PromptProps): ReactElement | null {
  const { t } = useTranslation();
  const bookId = useDuplicatedBookId();
  const [openBookId, setOpenBookId] = useState<string>();
  if (bookId === undefined) return null;
  return (
    <>
      <Banner
        icon="call-merge"
        message={t("sync.duplicates.notice")}
        action={{ label: t("sync.duplicates.choose"), onPress: () => setOpenBookId(bookId) }}
      />
      {openBookId === bookId && (
        <DuplicatePlansDialog
          bookId={bookId}
          scheduler={scheduler}
          onPostpone={() => setOpenBookId(undefined)}
        />
      )}
    </>
  );
}

function useDuplicatedBookId(): string | undefined {
  return findDuplicatePlans(useRecords(useUserData().plans))[0]?.[0]?.bookId;
}
