import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { runInBackground } from "@/src/lib/log/log";
import { useStoredValue } from "@/src/lib/platform/use-stored-value";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { defineStoredDraft, EMPTY_DRAFT } from "./draft";
import { FeedbackForm } from "./feedback-form";

/** With `headword`, the form starts as a report on that entry. */
export function FeedbackScreen({ headword }: { headword?: string }): ReactElement {
  const { t } = useTranslation();
  const { value, error, update } = useStoredValue(defineStoredDraft(useUserData().namespace));
  // Unreadable storage may be the very problem to report, so it must not block the form.
  const draft = error ? EMPTY_DRAFT : value;
  return (
    <Screen>
      <TopBar title={t("feedback.title")} />
      <ScreenScrollView>
        {draft && (
          <FeedbackForm
            initialDraft={headword ? { ...draft, category: "content", headword } : draft}
            onSaveDraft={(changedDraft) =>
              runInBackground(
                "save draft",
                update(() => changedDraft),
              )
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
