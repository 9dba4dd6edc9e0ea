import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import type { LoadState } from "@/src/lib/lookup/use-remote-entries";

interface MissingEntryStateProps {
  headword: string;
  loadState: LoadState;
}

/** Stands in for an entry that is loading, failed to load or does not exist. */
export function MissingEntryState({ headword, loadState }: MissingEntryStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (loadState.isLoading) return <LoadingState rowCount={3} />;
  if (loadState.error) return <ErrorState error={loadState.error} onRetry={loadState.refresh} />;
  return (
    <EmptyState
      title={t("entry.notFound.title", { headword })}
      message={t(isOnline ? "entry.notFound.online" : "entry.notFound.offline")}
    >
      <Button label={t("entry.notFound.action")} onPress={() => sendTextTo("search", headword)} />
    </EmptyState>
  );
}
