import { z } from "zod";

import type { SecureStore } from "@/src/lib/platform/secure-store";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import {
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from "@/src/lib/storage/stored-value";

const ACCOUNT_KEY = "account";
const DEVICE_ID_KEY = "device-id";

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** Null once the server has refused it. The account's data stays in use on the device. */
  token: z.string().nullable(),
  /** Saved before `DELETE /account`, so that a crash or a lost response only delays the erasure. */
  isDeletionRequested: z.boolean().optional(),
  /** Another device has deleted the account. Its data is erased at the next sign-in or sign-out. */
  isDeleted: z.boolean().optional(),
});

export type Account = z.infer<typeof accountSchema>;

const storedDeviceId: StoredValue<string | null> = {
  key: "device/id",
  schema: z.string(),
  initialValue: null,
};

export async function readAccount(secureStore: SecureStore): Promise<Account | null> {
  const text = await secureStore.getItem(ACCOUNT_KEY);
  return text === null ? null : accountSchema.parse(JSON.parse(text));
}

export function saveAccount(secureStore: SecureStore, account: Account | null): Promise<void> {
  return account === null
    ? secureStore.removeItem(ACCOUNT_KEY)
    : secureStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/**
 * Returns the id of this installation, which both stores hold. A restored backup brings only
 * `storage`, and a reinstall on iOS keeps only `secureStore`: either starts signed out, with a new id.
 */
export async function loadDeviceId(
  storage: KeyValueStorage,
  secureStore: SecureStore,
  createUuid: () => string,
): Promise<string> {
  const [storedId, secureId] = await Promise.all([
    readStoredValue(storage, storedDeviceId),
    secureStore.getItem(DEVICE_ID_KEY),
  ]);
  if (storedId !== null && storedId === secureId) return storedId;

  const deviceId = createUuid();
  await saveAccount(secureStore, null);
  await secureStore.setItem(DEVICE_ID_KEY, deviceId);
  await writeStoredValue(storage, storedDeviceId, deviceId);
  return deviceId;
}
