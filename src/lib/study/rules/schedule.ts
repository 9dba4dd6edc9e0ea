import type { Word } from "@/src/lib/books/book";
import { addCalendarDays, type DateString } from "@/src/lib/dates/calendar";
import type { CardState, Grade } from "@/src/lib/user-data/records";

/** Days until the next review, by stage. */
export const INTERVAL_DAYS = [1, 2, 4, 7, 15, 30, 60] as const;
export const MASTERED_STAGE = INTERVAL_DAYS.length;

/** A grade, or the learner's statement that the word needs no review at all. */
export type Answer = Grade | "mastered";

export function createCard(planId: string, word: Word, today: DateString): CardState {
  return {
    planId,
    headword: word.headword,
    entryId: word.entryId,
    stage: 0,
    nextDue: today,
    lapses: 0,
    lastGrade: null,
    addedAt: null,
  };
}

export function applyAnswer(card: CardState, answer: Answer, today: DateString): CardState {
  switch (answer) {
    case "know": {
      const stage = Math.min(card.stage + 1, MASTERED_STAGE);
      const nextDue = addCalendarDays(today, INTERVAL_DAYS[stage] ?? 0);
      return { ...card, stage, nextDue, lastGrade: "know" };
    }
    case "vague":
      return { ...card, nextDue: addCalendarDays(today, 1), lastGrade: "vague" };
    case "forgot":
      return { ...card, stage: 0, nextDue: today, lapses: card.lapses + 1, lastGrade: "forgot" };
    case "mastered":
      return { ...card, stage: MASTERED_STAGE, nextDue: today, lastGrade: "know" };
  }
}

export function isLearned(card: CardState): boolean {
  return card.lastGrade !== null;
}

/** Whether `card` only records that the first grade of a book's word was undone. */
export function isReverted(card: CardState): boolean {
  return !isLearned(card) && card.addedAt === null;
}

export function isMastered(card: CardState): boolean {
  return card.stage === MASTERED_STAGE;
}

export function isDue(card: CardState, today: DateString): boolean {
  return isLearned(card) && !isMastered(card) && card.nextDue <= today;
}

/** A "repeat" is a card that was forgotten earlier on the same day. */
export type CardKind = "new" | "review" | "repeat";

export function classifyCard(card: CardState, today: DateString): CardKind {
  if (!isLearned(card)) return "new";
  return card.lastGrade === "forgot" && card.nextDue === today ? "repeat" : "review";
}
