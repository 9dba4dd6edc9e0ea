import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";

import { runInBackground } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";
import { buildStoredValueQuery, saveStoredValue } from "@/src/lib/platform/use-stored-value";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import type { StoredValue } from "@/src/lib/storage/stored-value";

import type { ApiClient } from "./api-client";
import { useApi } from "./use-api";

/** Invalidating this query key requests all published content again. */
export const CONTENT_QUERY_KEY = ["content"] as const;

const CONTENT_STALE_TIME_MS = 60_000;

export interface CachedRequest<Value> {
  /** Names the device's copy. */
  key: string;
  fetchValue: (api: ApiClient) => Promise<Value>;
}

export interface CachedRequestState<Value> {
  /** The server's latest response, or else the device's copy of an earlier one. */
  value: Value | undefined;
  /** Why there is no value. Null while loading and whenever there is one. */
  error: Error | null;
  refresh: () => void;
}

/** Reads published content, and keeps a copy on the device for offline use. */
export function useCachedRequest<Value>(request: CachedRequest<Value>): CachedRequestState<Value> {
  const { storage } = useServices();
  const local = useQuery(buildStoredValueQuery(storage, getDeviceCopy(request)));
  const remote = useQuery(buildContentQuery(useApi(), storage, request));

  const value = remote.data ?? local.data ?? undefined;
  const isUnavailable = value === undefined && !local.isPending;
  return {
    value,
    error: isUnavailable ? remote.error : null,
    refresh: () => void remote.refetch(),
  };
}

export function buildContentQuery<Value>(
  api: ApiClient,
  storage: KeyValueStorage,
  request: CachedRequest<Value>,
): UseQueryOptions<Value> {
  return {
    queryKey: [...CONTENT_QUERY_KEY, request.key],
    staleTime: CONTENT_STALE_TIME_MS,
    queryFn: async ({ client }) => {
      const value = await request.fetchValue(api);
      const saving = saveStoredValue(client, storage, getDeviceCopy(request), value);
      runInBackground(`cache ${request.key}`, saving);
      return value;
    },
  };
}

export function getDeviceCopy<Value>({ key }: CachedRequest<Value>): StoredValue<Value | null> {
  // The copy is a response of our own API, and is trusted as far as the response was.
  return { key: `content/${key}`, schema: z.custom<Value>(), initialValue: null };
}
