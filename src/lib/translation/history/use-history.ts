import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { saveWithRetryToast, showToast } from "@/src/lib/components/toast";
import { useServices } from "@/src/lib/platform/services";
import { buildStoredValueQuery, useStoredValue } from "@/src/lib/platform/use-stored-value";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import type { Translation } from "../translation";
import { defineStoredHistory, insertRecord, type TranslationRecord } from "./history";

export interface History {
  /** Undefined while the first read runs, and when it has failed. */
  records: TranslationRecord[] | undefined;
  error: Error | null;
  reloadRecords: () => void;
  addTranslation: (translation: Translation) => void;
  /** Deletes `record` and offers to undo that. */
  deleteRecord: (record: TranslationRecord) => void;
  clearRecords: () => Promise<void>;
}

export function useHistory(): History {
  const { t } = useTranslation();
  const userData = useUserData();
  const storedHistory = defineStoredHistory(userData.namespace);
  const { value, error, update } = useStoredValue(storedHistory);
  const { refetch } = useQuery(buildStoredValueQuery(useServices().storage, storedHistory));

  function saveRecord(record: TranslationRecord): void {
    saveWithRetryToast(() => update((records) => insertRecord(records, record)));
  }

  function addTranslation(translation: Translation): void {
    const createdAt = new Date(userData.getNow()).toISOString();
    saveRecord({ ...translation, id: randomUUID(), createdAt });
  }

  function deleteRecord(record: TranslationRecord): void {
    saveWithRetryToast(async () => {
      await update((records) => records.filter(({ id }) => id !== record.id));
      showToast(t("translation.history.deleted"), {
        label: t("common.undo"),
        onPress: () => saveRecord(record),
      });
    });
  }

  return {
    records: value,
    error,
    reloadRecords: () => void refetch(),
    addTranslation,
    deleteRecord,
    clearRecords: () => update(() => []),
  };
}
