import { createStore, type StoreApi } from "zustand/vanilla";

import type { DateString } from "@/src/lib/dates/calendar";
import { type CardState, getCardKey, getStudyDayKey } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { isPlanRunning } from "../rules/plan-progress";
import { type Answer, applyAnswer, classifyCard, isDue, isLearned } from "../rules/schedule";

/** A saved answer, with what undo needs to reverse it. */
export interface SessionStep {
  queueIndex: number;
  /** The card as it was before the answer. */
  card: CardState;
  answer: Answer;
  date: DateString;
}

export interface StudySessionState {
  queue: readonly CardState[];
  /** The index of the card on screen. It equals the queue's length once the session is over. */
  queueIndex: number;
  isRevealed: boolean;
  steps: readonly SessionStep[];
}

/** One pass through today's cards. Each answer is saved before the next card appears. */
export class StudySession {
  readonly store: StoreApi<StudySessionState>;
  private isSaving = false;
  /** By queue index. A retry after a partial write starts from here, and so advances only once. */
  private readonly cardsBeforeAnswer = new Map<number, CardState>();

  constructor(
    private readonly userData: UserData,
    queue: readonly CardState[],
    private readonly getToday: () => DateString,
  ) {
    this.store = createStore<StudySessionState>(() => ({
      queue,
      queueIndex: 0,
      isRevealed: false,
      steps: [],
    }));
  }

  revealCard(): void {
    this.store.setState({ isRevealed: true });
  }

  /** Moves on without an answer, which leaves the card for a later session. */
  skipCard(): void {
    if (!this.isSaving) this.showNextCard(this.store.getState());
  }

  /** Rejects when a write fails. The card then stays on screen, and the call can be repeated. */
  answerCard(answer: Answer): Promise<void> {
    return this.runExclusiveSave(async () => {
      const { queue, queueIndex, isRevealed, steps } = this.store.getState();
      const queuedCard = queue[queueIndex];
      if (!queuedCard || (!isRevealed && answer !== "mastered")) return;

      const card = this.cardsBeforeAnswer.get(queueIndex) ?? this.readCard(queuedCard);
      this.cardsBeforeAnswer.set(queueIndex, card);
      const step = { queueIndex, card, answer, date: this.getToday() };
      const answeredCard = applyAnswer(card, answer, step.date);
      await this.userData.cards.edit(() => [answeredCard]);
      await this.countStep(step, 1);

      this.showNextCard({
        queue: answer === "forgot" ? [...queue, answeredCard] : queue,
        steps: [...steps, step],
      });
    });
  }

  /** Restores the last answered card as a new edit, and shows it again. */
  undoAnswer(): Promise<void> {
    return this.runExclusiveSave(async () => {
      const { queue, steps } = this.store.getState();
      const step = steps.at(-1);
      if (!step) return;

      await this.userData.cards.edit(() => [step.card]);
      await this.countStep(step, -1);

      const restoredQueue = step.answer === "forgot" ? queue.slice(0, -1) : queue;
      // The next Forgot reuses the index after the end of the queue for another card.
      this.cardsBeforeAnswer.delete(restoredQueue.length);
      this.cardsBeforeAnswer.delete(step.queueIndex);
      this.store.setState({
        queue: restoredQueue,
        queueIndex: step.queueIndex,
        isRevealed: true,
        steps: steps.slice(0, -1),
      });
    });
  }

  private async runExclusiveSave(save: () => Promise<void>): Promise<void> {
    if (this.isSaving) return;
    this.isSaving = true;
    try {
      await save();
    } finally {
      this.isSaving = false;
    }
  }

  private async countStep({ card, date }: SessionStep, increment: 1 | -1): Promise<void> {
    const kind = classifyCard(card, date);
    if (kind === "repeat") return;
    const { studyDays, deviceId } = this.userData;
    const emptyDay = { planId: card.planId, date, deviceId, newCount: 0, reviewCount: 0 };
    const countName = kind === "new" ? "newCount" : "reviewCount";
    await studyDays.edit(() => {
      const day = studyDays.get(getStudyDayKey(emptyDay)) ?? emptyDay;
      return [{ ...day, [countName]: day[countName] + increment }];
    });
  }

  private showNextCard({ queue, steps }: Pick<StudySessionState, "queue" | "steps">): void {
    let queueIndex = this.store.getState().queueIndex + 1;
    while (this.isObsolete(queue[queueIndex])) queueIndex += 1;
    this.store.setState({ queue, queueIndex, isRevealed: false, steps });
  }

  /** Whether a sync has since brought another device's answer, or has stopped the card's plan. */
  private isObsolete(queuedCard: CardState | undefined): boolean {
    if (!queuedCard) return false;
    const today = this.getToday();
    const plan = this.userData.plans.get(queuedCard.planId);
    const card = this.readCard(queuedCard);
    return !plan || !isPlanRunning(plan, today) || (isLearned(card) && !isDue(card, today));
  }

  private readCard(queuedCard: CardState): CardState {
    return this.userData.cards.get(getCardKey(queuedCard)) ?? queuedCard;
  }
}
