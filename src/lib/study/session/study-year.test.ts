import fc from "fast-check";

import {
  buildPlan,
  buildWord,
  buildWords,
  loadSignedOutData,
  PLAN_ID,
  TODAY,
} from "@/dev/fixtures/study-records";
import { addCalendarDays, countDaysBetween, type DateString } from "@/src/lib/dates/calendar";
import { getCardKey } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { StudySession } from "./study-session";
import { getDeckIndex } from "../plans/deck-index";
import { addWordsToPlan } from "../plans/plan-edits";
import { Deck } from "../rules/deck";
import { computePlanProgress, listSessionCards, type PlanContents } from "../rules/plan-progress";
import { sumStudyDays } from "../rules/study-days";

const PLAN = buildPlan({ newPerDay: 5 });
const BOOK_WORDS = buildWords(80);
const KNOW_INTERVALS_BY_STAGE = [1, 2, 4, 7, 15, 30, 60];

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom("know", "know", "vague", "forgot") },
  { weight: 1, arbitrary: fc.constantFrom("undo", "undo", "skip", "mastered") },
);
const dayArbitrary = fc.record({
  // Indexes from 80 are words outside the book.
  addedWordIndex: fc.option(fc.nat(160), { freq: 2 }),
  actions: fc.array(actionArbitrary, { maxLength: 30, size: "max" }),
});
/** Null is a missed day. */
const yearArbitrary = fc.array(fc.option(dayArbitrary, { freq: 4 }), {
  minLength: 365,
  maxLength: 365,
});

function readContents({ cards, studyDays }: UserData): PlanContents {
  const deck = getDeckIndex(cards).get(PLAN_ID) ?? new Deck();
  return { plan: PLAN, deck, bookWords: BOOK_WORDS, studyDays: studyDays.list() };
}

/** Compares the indexed counts with a recount of the records. */
function expectConsistentCounts(
  userData: UserData,
  today: DateString,
  initialLearnedCount: number,
): void {
  const contents = readContents(userData);
  const cards = userData.cards.list();
  const learnedCards = cards.filter(({ lastGrade }) => lastGrade !== null);
  const wordCount = new Set([...BOOK_WORDS, ...cards].map(({ headword }) => headword)).size;
  const remainingQuota = PLAN.newPerDay - (learnedCards.length - initialLearnedCount);
  const newCount = Math.min(remainingQuota, wordCount - learnedCards.length);
  const dueCount = learnedCards.filter(
    ({ stage, nextDue }) => stage < 7 && nextDue <= today,
  ).length;

  expect(computePlanProgress(contents, today)).toMatchObject({
    wordCount,
    learnedCount: learnedCards.length,
    masteredCount: cards.filter(({ stage }) => stage === 7).length,
    newCount,
    dueCount,
  });
  expect(listSessionCards([contents], today)).toHaveLength(newCount + dueCount);
  expect(sumStudyDays(contents.studyDays).newCount).toBe(learnedCards.length);
}

function expectConsistentDueDates(userData: UserData, session: StudySession): void {
  for (const step of session.store.getState().steps) {
    const { stage, nextDue, lastGrade } = userData.cards.get(getCardKey(step.card)) ?? step.card;
    const intervals = { know: KNOW_INTERVALS_BY_STAGE[stage] ?? 0, vague: 1, forgot: 0 };
    expect(countDaysBetween(step.date, nextDue)).toBe(lastGrade && intervals[lastGrade]);
  }
}

test("counts, quota and due dates stay consistent through a year of random study", async () => {
  const property = fc.asyncProperty(yearArbitrary, async (days) => {
    const userData = await loadSignedOutData();
    await userData.plans.edit(() => [PLAN]);

    for (const [offset, day] of days.entries()) {
      if (day === null) continue;
      const today = addCalendarDays(TODAY, offset);
      if (day.addedWordIndex !== null) {
        await addWordsToPlan(userData, PLAN_ID, [buildWord(`word${day.addedWordIndex}`)], today);
      }
      const contents = readContents(userData);
      const initialLearnedCount = contents.deck.learnedCount;
      const session = new StudySession(userData, listSessionCards([contents], today), () => today);

      for (const action of day.actions) {
        session.revealCard();
        if (action === "skip") session.skipCard();
        else if (action === "undo") await session.undoAnswer();
        else await session.answerCard(action);
      }

      expectConsistentCounts(userData, today, initialLearnedCount);
      expectConsistentDueDates(userData, session);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 4, endOnFailure: true });
});
