import type { ApiClient } from "@/src/lib/api/api-client";
import { isApiError } from "@/src/lib/api/api-error";

/** The 401 of `/auth/verify`, which says nothing about the token. */
export const INVALID_CODE_ERROR = "invalid_code";

interface TokenCallbacks {
  getToken: () => string | null;
  onTokenRefused: () => void;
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
    if (isApiError(error, "unauthorized") && error.code !== INVALID_CODE_ERROR) onTokenRefused();
    throw error;
  });
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await api.post("/auth/sign-out", undefined, {
    headers: { Authorization: `Bearer ${token}` },
    // A 401 means that it is already revoked, and must not be blamed on a later sign-in's token.
    validateStatus: (status) => status < 500,
  });
}
