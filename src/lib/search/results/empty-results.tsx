import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { MAX_QUERY_LENGTH, MIN_WILDCARD_LETTERS } from "@/src/lib/dictionary/query-classifier";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import type { LoadState } from "@/src/lib/lookup/use-remote-entries";
import { usePackState } from "@/src/lib/packs/use-packs";
import { openOfflinePacks } from "@/src/lib/search/pack-notices";
import { useFieldFilter } from "@/src/lib/search/use-field-filter";

import type { LocalResults } from "./local-results";

interface EmptyResultsProps {
  local: LocalResults;
  remote: LoadState;
}

/** Explains why there is no row, and offers the next step. */
export function EmptyResults({
  local: { query, result },
  remote,
}: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  if (result.queryType === "tooLong") {
    return (
      <EmptyState
        title={t("search.tooLong.title")}
        message={t("search.tooLong.message", { limit: MAX_QUERY_LENGTH })}
      >
        <Button label={t("search.translate")} onPress={() => sendTextTo("translate", query)} />
      </EmptyState>
    );
  }
  if (result.queryType === "rejectedWildcard") {
    return (
      <EmptyState
        title={t("search.wildcard.tooFewLetters", { minimum: MIN_WILDCARD_LETTERS })}
        message={t("search.wildcard.hint")}
      />
    );
  }
  if (remote.isLoading) return <LoadingState />;
  if (remote.error) return <ErrorState error={remote.error} onRetry={remote.refresh} />;
  return <NoMatchState isWildcard={result.queryType === "wildcard"} />;
}

function NoMatchState({ isWildcard }: { isWildcard: boolean }): ReactElement {
  const { t } = useTranslation();
  const { selectedFieldIds, selectAllFields } = useFieldFilter();
  const installed = usePackState((state) => state.installed);
  const hasAllPacks = useCatalogue().value?.dictionaries.every(({ id }) => installed.has(id));
  // The server has no wildcard search.
  const isLocalOnly = !useIsOnline() || isWildcard;

  if (isLocalOnly && installed.size === 0) {
    return (
      <EmptyState
        mood="sad"
        title={t("search.packs.none")}
        message={t(isWildcard ? "search.packs.noneWildcard" : "search.packs.noneOffline")}
      >
        <Button label={t("search.packs.open")} onPress={openOfflinePacks} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      mood="sad"
      title={t(isLocalOnly && !hasAllPacks ? "search.noMatch.localTitle" : "search.noMatch.title")}
      message={t(isWildcard ? "search.wildcard.hint" : "search.noMatch.message")}
    >
      {selectedFieldIds.length > 0 && (
        <Button label={t("search.noMatch.searchAllFields")} onPress={selectAllFields} />
      )}
      {isLocalOnly && !hasAllPacks && (
        <Button variant="tonal" label={t("search.packs.open")} onPress={openOfflinePacks} />
      )}
    </EmptyState>
  );
}
