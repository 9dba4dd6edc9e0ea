import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";

/** Shows why no pack is listed: the catalogue is loading, has failed, or has none. */
export function NoPacksState(): ReactElement {
  const { t } = useTranslation();
  const { value, error, refresh } = useCatalogue();
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (!value) return <LoadingState rowCount={8} />;
  return (
    <EmptyState title={t("packs.empty.title")} message={t("packs.empty.message")}>
      <Button label={t("common.retry")} onPress={refresh} />
    </EmptyState>
  );
}
