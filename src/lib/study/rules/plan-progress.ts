import type { Word } from "@/src/lib/books/book";
import type { DateString } from "@/src/lib/dates/calendar";
import type { CardState, Plan, StudyDay } from "@/src/lib/user-data/records";

import type { Deck } from "./deck";
import { createCard } from "./schedule";
import { sumStudyDays } from "./study-days";

export interface PlanDeck {
  plan: Plan;
  deck: Deck;
}

/** Everything that a plan's counts and sessions derive from. */
export interface PlanContents extends PlanDeck {
  /** Undefined while the book is not on the device. */
  bookWords: readonly Word[] | undefined;
  /** May include the records of other plans and dates. */
  studyDays: readonly StudyDay[];
}

type PlanStatus = Plan["status"] | "upcoming";

export interface PlanProgress {
  status: PlanStatus;
  /** The book's words and the added ones, each counted once. */
  wordCount: number;
  learnedCount: number;
  masteredCount: number;
  /** Reviews left today. Zero unless the plan is running. */
  dueCount: number;
  /** New words left in today's quota. Zero unless the plan is running. */
  newCount: number;
}

/** Whether `plan` offers cards on `date`. */
export function isPlanRunning(plan: Plan, date: DateString): boolean {
  return !plan.deleted && plan.status !== "paused" && plan.startDate <= date;
}

export function countDueCards(plans: readonly PlanDeck[], date: DateString): number {
  return plans
    .filter(({ plan }) => isPlanRunning(plan, date))
    .reduce((sum, { deck }) => sum + deck.countDueCards(date), 0);
}

export function computePlanProgress(contents: PlanContents, today: DateString): PlanProgress {
  const { plan, deck, bookWords } = contents;
  const { learnedCount, masteredCount } = deck;
  const unlearnedCount = deck.countNewWords(bookWords ?? []);
  const wordCount = learnedCount + unlearnedCount;
  // "done" is derived and never stored, so a grade cannot overwrite another device's plan edit.
  const isDone = bookWords !== undefined && wordCount > 0 && masteredCount === wordCount;
  return {
    status: isDone ? "done" : getUnfinishedStatus(plan, today),
    wordCount,
    learnedCount,
    masteredCount,
    dueCount: countDueCards([contents], today),
    newCount: Math.min(countRemainingQuota(contents, today), unlearnedCount),
  };
}

export function hasCardsToday({ newCount, dueCount }: PlanProgress): boolean {
  return newCount + dueCount > 0;
}

/** The cards of one session over `plans`: all new words first, and then all due reviews. */
export function listSessionCards(plans: readonly PlanContents[], today: DateString): CardState[] {
  const runningPlans = plans.filter(({ plan }) => isPlanRunning(plan, today));
  const newCards = runningPlans.flatMap((contents) =>
    contents.deck
      .listNewWords(contents.bookWords ?? [])
      .slice(0, countRemainingQuota(contents, today))
      .map((word) => createCard(contents.plan.id, word, today)),
  );
  return newCards.concat(...runningPlans.map(({ deck }) => deck.listDueCards(today)));
}

function getUnfinishedStatus(plan: Plan, today: DateString): PlanStatus {
  if (plan.status === "paused") return "paused";
  return plan.startDate > today ? "upcoming" : "active";
}

function countRemainingQuota({ plan, studyDays }: PlanContents, today: DateString): number {
  if (!isPlanRunning(plan, today)) return 0;
  const records = studyDays.filter(({ planId, date }) => planId === plan.id && date === today);
  return Math.max(plan.newPerDay - sumStudyDays(records).newCount, 0);
}
