import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isApiError } from "@/src/lib/api/api-error";
import { describeError } from "@/src/lib/api/describe-error";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isApiError(error, "offline");
  return (
    <EmptyState
      mood="sad"
      title={isOffline ? t("common.errors.offline") : t("common.errors.loadFailed")}
      message={isOffline ? t("common.errors.offlineHint") : describeError(error)}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
