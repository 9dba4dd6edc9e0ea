import axios, { type AxiosInstance, type CreateAxiosDefaults, isAxiosError } from "axios";

import { ApiError } from "./api-error";
import type { LocalFile } from "./append-file";
import type { components } from "./schema";

export type ApiClient = AxiosInstance;
/** The request and response bodies, generated from server/openapi.json. */
export type ApiSchemas = components["schemas"];

export const REQUEST_TIMEOUT_MS = 15_000;

export type EventSocket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;

interface HttpConnection {
  baseUrl: string;
  adapter: CreateAxiosDefaults["adapter"];
}

export interface ApiConnection extends HttpConnection {
  openSocket: (url: string) => EventSocket;
  /** Adds a file on the device to a multipart form. */
  appendFile: (form: FormData, field: string, file: LocalFile) => Promise<void>;
}

/** Creates the app's one HTTP client. Its requests reject with ApiError. */
export function createApiClient(connection: HttpConnection, getLanguage: () => string): ApiClient {
  const client = axios.create({
    baseURL: connection.baseUrl,
    adapter: connection.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Every request, and so the bearer token, goes to the API's origin only.
    allowAbsoluteUrls: false,
  });
  client.interceptors.request.use((request) => {
    request.headers.set("Accept-Language", getLanguage());
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiError(error) : error;
  });
  return client;
}
