import axios, { type AxiosInstance, isAxiosError } from "axios";

import type { HttpConnection } from "@/src/lib/platform/api-connection";

import { ApiError } from "./api-error";
import type { components } from "./schema";

export type ApiClient = AxiosInstance;
/** The request and response bodies, generated from server/openapi.json. */
export type ApiSchemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 15_000;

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
