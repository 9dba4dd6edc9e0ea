import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen } from "@/src/lib/components/screen";
import { hideToast, saveWithRetryToast } from "@/src/lib/components/toast";
import { getToday, useToday } from "@/src/lib/dates/use-today";
import { useForegroundEffect } from "@/src/lib/hooks/use-foreground-effect";
import { runInBackground } from "@/src/lib/log/log";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { AnswerButtons } from "./answer-buttons";
import { SessionBar } from "./session-bar";
import { SessionSummary } from "./session-summary";
import { StudyCard } from "./study-card";
import { StudySession } from "./study-session";
import { ChooseBookState } from "../choose-book-state";
import { type PlanOverview, usePlanOverviews } from "../plans/use-plans";
import { listSessionCards } from "../rules/plan-progress";
import type { Answer } from "../rules/schedule";
import { StatusScreen } from "../status-screen";

/** Today's cards of the plan with `planId`, or of all plans. */
export function SessionScreen({ planId }: { planId?: string }): ReactElement {
  // A session in use runs past midnight. One that the user returns to on a later date restarts.
  const [foregroundDate, setForegroundDate] = useState(getToday);
  useForegroundEffect(() => setForegroundDate(getToday()));
  const { namespace } = useUserData();
  const plans = usePlanOverviews().filter(({ plan }) => planId === undefined || plan.id === planId);
  return <SessionLoader key={[namespace, planId, foregroundDate].join()} plans={plans} />;
}

/** Starts the session once its books are read. Later changes to `plans` do not restart it. */
function SessionLoader({ plans }: { plans: PlanOverview[] }): ReactElement {
  const userData = useUserData();
  const today = useToday();
  const [session, setSession] = useState<StudySession | null>(null);
  if (session) return <RunningSession session={session} plans={plans} />;

  const isLoading = plans.some(({ isBookLoading }) => isBookLoading);
  const cards = isLoading ? [] : listSessionCards(plans, today);
  if (cards.length > 0) setSession(new StudySession(userData, cards, getToday));
  return (
    <StatusScreen>{isLoading ? <LoadingState /> : <NoCardsState plans={plans} />}</StatusScreen>
  );
}

function NoCardsState({ plans }: { plans: PlanOverview[] }): ReactElement {
  const { t } = useTranslation();
  const failedBook = plans.find(({ status, book }) => status === "active" && book?.error)?.book;
  return failedBook ? (
    <ErrorState error={failedBook.error} onRetry={failedBook.refresh} />
  ) : (
    <ChooseBookState
      title={t("study.session.emptyTitle")}
      message={t("study.session.emptyMessage")}
    />
  );
}

interface RunningSessionProps {
  session: StudySession;
  plans: PlanOverview[];
}

function RunningSession({ session, plans }: RunningSessionProps): ReactElement {
  const { queue, queueIndex, isRevealed, steps } = useStore(session.store);
  const card = queue[queueIndex];

  // A toast's Retry must not outlive the card whose answer it would repeat.
  useEffect(() => hideToast, [queueIndex]);

  function answerCard(answer: Answer): void {
    const strength = answer === "forgot" ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light;
    runInBackground("play haptics", impactAsync(strength));
    saveWithRetryToast(() => session.answerCard(answer));
  }

  return (
    <Screen>
      <SessionBar
        finishedCount={queueIndex}
        totalCount={queue.length}
        canUndo={steps.length > 0}
        onUndo={() => saveWithRetryToast(() => session.undoAnswer())}
      />
      {card ? (
        <>
          <StudyCard
            key={queueIndex}
            card={card}
            plan={plans.find(({ plan }) => plan.id === card.planId)}
            isRevealed={isRevealed}
            onReveal={() => session.revealCard()}
            onMarkMastered={() => answerCard("mastered")}
            onSkip={() => session.skipCard()}
          />
          <AnswerButtons
            key={[queueIndex, isRevealed].join()}
            card={card}
            isRevealed={isRevealed}
            onReveal={() => session.revealCard()}
            onGrade={answerCard}
          />
        </>
      ) : (
        <SessionSummary steps={steps} />
      )}
    </Screen>
  );
}
