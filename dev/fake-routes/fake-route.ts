import type { AxiosHeaders } from "axios";

import type { paths } from "@/src/lib/api/schema";

export interface FakeRequest {
  /** The values of the path's `{placeholders}`, and the query parameters. */
  parameters: Record<string, string | undefined>;
  headers: AxiosHeaders;
  /** Parsed JSON, or the FormData that the app sent. */
  body: unknown;
}

export interface FakeResponse<Body = unknown> {
  status?: number;
  headers?: Record<string, string>;
  body?: Body | { code: string; message: string };
}

type Method = "get" | "post" | "delete";

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { "application/json": infer Body } } };
}
  ? Body
  : ArrayBuffer;

export type FakeHandler<Body = unknown> = (
  request: FakeRequest,
) => FakeResponse<Body> | Promise<FakeResponse<Body>>;

/** Handlers by OpenAPI path and method. Each must return its operation's response body. */
export type FakeRoutes = {
  [Path in keyof paths]?: { [Name in Method]?: FakeHandler<ResponseBody<paths[Path][Name]>> };
};

export function buildErrorResponse(
  status: number,
  code: string,
  message: string,
): FakeResponse<never> {
  return { status, body: { code, message } };
}
