import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/src/lib/api/use-api";
import {
  buildContentQuery,
  getDeviceCopy,
  useCachedRequest,
} from "@/src/lib/api/use-cached-request";
import { usePackState } from "@/src/lib/packs/use-packs";
import { useServices } from "@/src/lib/platform/services";

import { bookListRequest, buildBookRequest } from "./book";

/** Excludes the examination lists, which together take megabytes. */
const MAX_PREFETCHED_WORD_COUNT = 1_000;

/** Stores the catalogue and the books of the installed packs, so that a plan can start offline. */
export function useBookPrefetch(): void {
  const api = useApi();
  const { storage } = useServices();
  const installed = usePackState((state) => state.installed);
  const bookIds = (useCachedRequest(bookListRequest).value ?? [])
    .filter(({ wordCount }) => wordCount <= MAX_PREFETCHED_WORD_COUNT)
    .filter(({ dictionaryIds }) => dictionaryIds.every((id) => installed.has(id)))
    .map(({ id }) => id);

  useQuery({
    queryKey: ["book-prefetch", bookIds],
    queryFn: async ({ client }) => {
      const storedKeys = new Set(await storage.getAllKeys());
      for (const request of bookIds.map(buildBookRequest)) {
        if (storedKeys.has(getDeviceCopy(request).key)) continue;
        await client.query(buildContentQuery(api, storage, request));
      }
      return null;
    },
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}
