import { i18n } from "@/src/lib/i18n/i18n";
import { StorageReadError } from "@/src/lib/storage/key-value-storage";

import { ApiError } from "./api-error";

/** Returns a sentence for the user that says what failed. */
export function describeError(error: unknown): string {
  if (error instanceof StorageReadError) return i18n.t("common.errors.storageRead");
  if (!(error instanceof ApiError)) return i18n.t("common.errors.unexpected");
  switch (error.kind) {
    case "offline":
      return i18n.t("common.errors.offline");
    case "timeout":
      return i18n.t("common.errors.timeout");
    default:
      return error.serverMessage ?? i18n.t("common.errors.server");
  }
}
