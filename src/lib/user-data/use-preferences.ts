import { OLDEST_UPDATED_AT } from "./record-collection";
import type { Accent, Preference } from "./records";
import { useRecord, useUserData } from "./use-user-data";

const INITIAL_ACCENT: Accent = "us";
const INITIAL_FIELD_ORDER: readonly string[] = [];

export function useDefaultAccent(): Accent {
  const record = useRecord(useUserData().preferences, "defaultAccent");
  return record?.name === "defaultAccent" ? record.value : INITIAL_ACCENT;
}

/** Field ids in the user's order. Fields that it omits follow in catalogue order. */
export function useFieldOrder(): readonly string[] {
  const record = useRecord(useUserData().preferences, "fieldOrder");
  return record?.name === "fieldOrder" ? record.value : INITIAL_FIELD_ORDER;
}

export function useSavePreference(): (preference: Preference) => Promise<void> {
  const { preferences } = useUserData();
  return (preference) => preferences.edit(() => [preference]);
}

/** Like `useSavePreference`, but at sign-in the account's own value replaces the saved one. */
export function useSaveInitialPreference(): (preference: Preference) => Promise<void> {
  const { preferences } = useUserData();
  return (preference) =>
    preferences.write(() => [{ ...preference, updatedAt: OLDEST_UPDATED_AT, isPending: true }]);
}
