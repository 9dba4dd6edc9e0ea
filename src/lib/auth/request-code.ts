import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import { isApiError } from "@/src/lib/api/api-error";

import { RESEND_INTERVAL_SECONDS } from "./sign-in-rules";

export interface SentCode {
  email: string;
  /** Epoch milliseconds from which another code may be requested. */
  resendAt: number;
}

export async function requestCode(api: ApiClient, email: string): Promise<SentCode> {
  let waitSeconds = RESEND_INTERVAL_SECONDS;
  try {
    await api.post("/auth/code", { email } satisfies ApiSchemas["CodeRequest"]);
  } catch (error) {
    if (!isApiError(error, "rejected") || error.code !== "resend_too_soon") throw error;
    // A code was sent moments ago, perhaps before the user left the screen, and is still valid.
    waitSeconds = error.retryAfterSeconds ?? waitSeconds;
  }
  return { email, resendAt: Date.now() + waitSeconds * 1_000 };
}
