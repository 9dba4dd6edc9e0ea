import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { logError } from "@/src/lib/log/log";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Only the first element of a query key is logged, because the rest may be the user's text.
    queryCache: new QueryCache({
      onError: (error, query) => logError(`query ${String(query.queryKey[0])}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError("mutation", error) }),
    defaultOptions: {
      // Local reads must run offline, and a request must fail at once instead of waiting.
      queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
      mutations: { networkMode: "always" },
    },
  });
}
