import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";
import { useApi } from "@/src/lib/api/use-api";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { useServices } from "@/src/lib/platform/services";

import { type Draft, EMPTY_DRAFT, findDraftErrors } from "./draft";
import { DraftFields } from "./draft-fields";
import { ScreenshotRow } from "./screenshot-row";
import { sendFeedback } from "./send-feedback";

interface FeedbackFormProps {
  initialDraft: Draft;
  onSaveDraft: (draft: Draft) => void;
}

export function FeedbackForm({ initialDraft, onSaveDraft }: FeedbackFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { apiConnection } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const [screenshotUri, setScreenshotUri] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = findDraftErrors(draft, t);
  const sending = useMutation({
    mutationFn: () => sendFeedback(api, apiConnection, draft, screenshotUri),
    onSuccess: () => onSaveDraft(EMPTY_DRAFT),
  });

  function changeDraft(changes: Partial<Draft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    onSaveDraft(changedDraft);
  }

  function submitDraft(): void {
    setHasSubmitted(true);
    if (errors === null) sending.mutate();
  }

  if (sending.isSuccess) {
    return (
      <EmptyState mood="happy" title={t("feedback.sentTitle")} message={t("feedback.sentMessage")}>
        <Button label={t("common.done")} onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <DraftFields
        draft={draft}
        errors={hasSubmitted ? errors : null}
        isReadOnly={sending.isPending}
        onChange={changeDraft}
      />
      <ListCard>
        <ScreenshotRow uri={screenshotUri} onChange={setScreenshotUri} />
      </ListCard>
      {sending.error && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={describeError(sending.error)}
          detail={t("feedback.draftKept")}
        />
      )}
      <Button
        label={sending.error ? t("common.retry") : t("feedback.send")}
        isPending={sending.isPending}
        onPress={submitDraft}
      />
    </>
  );
}
