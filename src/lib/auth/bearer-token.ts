import type { ApiClient } from "@/src/lib/api/api-client";
import { type ApiError, isApiError } from "@/src/lib/api/api-error";

/** The 401 of `/auth/verify`, which says nothing about the token. */
const INVALID_CODE_ERROR = "invalid_code";
const ACCOUNT_DELETED_ERROR = "account_deleted";

interface TokenCallbacks {
  getToken: () => string | null;
  onTokenRefused: (error: ApiError) => void;
}

/** Makes `api` send the current token with every request. */
export function attachBearerToken(
  api: ApiClient,
  { getToken, onTokenRefused }: TokenCallbacks,
): void {
  api.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.Authorization ??= `Bearer ${token}`;
    return request;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (isApiError(error, "unauthorized") && error.code !== INVALID_CODE_ERROR) {
      onTokenRefused(error);
    }
    throw error;
  });
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await api.post("/auth/sign-out", undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export function isAccountDeletedError(error: unknown): boolean {
  return isApiError(error, "unauthorized") && error.code === ACCOUNT_DELETED_ERROR;
}
