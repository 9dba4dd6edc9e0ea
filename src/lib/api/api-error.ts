import { AxiosError } from "axios";
import { z } from "zod";

export type ApiErrorKind =
  /** No response: the device has no network or the server is unreachable. */
  | "offline"
  | "timeout"
  | "canceled"
  | "unauthorized"
  /** Any other 4xx. `serverMessage` explains it in the user's language. */
  | "rejected"
  | "server";

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** The only error that the API client rejects with. It exposes no request data. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly serverMessage: string | undefined;
  readonly retryAfterSeconds: number | undefined;
  readonly wasSentWithToken: (token: string) => boolean;

  constructor(error: AxiosError) {
    super(error.message);
    const body = errorBodySchema.safeParse(error.response?.data).data;
    this.kind = classifyError(error);
    this.status = error.response?.status;
    this.code = body?.code;
    this.serverMessage = body?.message;
    this.retryAfterSeconds = Number(error.response?.headers["retry-after"]) || undefined;
    const authorization = error.config?.headers.Authorization;
    this.wasSentWithToken = (token) => authorization === `Bearer ${token}`;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

function classifyError({ code, response }: AxiosError): ApiErrorKind {
  if (code === AxiosError.ERR_CANCELED) return "canceled";
  if (code === AxiosError.ETIMEDOUT || response?.status === 504) return "timeout";
  if (response === undefined) return "offline";
  if (response.status === 401) return "unauthorized";
  return response.status < 500 ? "rejected" : "server";
}
