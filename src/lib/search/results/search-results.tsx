import { memo } from "react";

import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { ScreenScrollView } from "@/src/lib/components/screen";

import { ResultList } from "./result-list";
import { useLocalResults } from "./use-local-results";

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { data, error, refetch } = useLocalResults(query);
  if (data) return <ResultList key={data.key} local={data} />;
  return (
    <ScreenScrollView>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </ScreenScrollView>
  );
});
