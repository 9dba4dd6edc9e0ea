import { useQueries } from "@tanstack/react-query";

import { useApi } from "@/src/lib/api/use-api";
import {
  buildContentQuery,
  type CachedRequestState,
  getDeviceCopy,
  useCachedRequest,
} from "@/src/lib/api/use-cached-request";
import { useServices } from "@/src/lib/platform/services";
import { buildStoredValueQuery } from "@/src/lib/platform/use-stored-value";

import { type Book, buildBookRequest } from "./book";

export function useBook(bookId: string): CachedRequestState<Book> {
  return useCachedRequest(buildBookRequest(bookId));
}

/**
 * Reads several books, by id. A book is large, so it is requested once a launch and when the
 * content changes, not on every return to the foreground.
 */
export function useBooks(bookIds: readonly string[]): Map<string, CachedRequestState<Book>> {
  const api = useApi();
  const { storage } = useServices();
  const requests = bookIds.map(buildBookRequest);
  const localResults = useQueries({
    queries: requests.map((request) => buildStoredValueQuery(storage, getDeviceCopy(request))),
  });
  const remoteResults = useQueries({
    queries: requests.map((request) => ({
      ...buildContentQuery(api, storage, request),
      staleTime: Infinity,
    })),
  });

  function getBookState(index: number): CachedRequestState<Book> {
    const local = localResults[index];
    const remote = remoteResults[index];
    const value = remote?.data ?? local?.data ?? undefined;
    const error = value || local?.isPending ? null : (remote?.error ?? null);
    return { value, error, refresh: () => void remote?.refetch() };
  }

  return new Map(bookIds.map((bookId, index) => [bookId, getBookState(index)]));
}
