import type { Word } from "@/src/lib/books/book";
import type { DateString } from "@/src/lib/dates/calendar";
import { uniqueBy } from "@/src/lib/dictionary/collections";
import { OLDEST_UPDATED_AT } from "@/src/lib/user-data/record-collection";
import { getCardKey, type Plan } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { createCard, isReverted } from "../rules/schedule";

export function findBookPlan(plans: readonly Plan[], bookId: string): Plan | undefined {
  return plans.find((plan) => plan.bookId === bookId && !plan.deleted);
}

/** Returns the id of the book's plan: the existing one, or else `draft`, which is then saved. */
export async function createPlan(
  { plans }: UserData,
  draft: Omit<Plan, "status" | "deleted">,
): Promise<string> {
  const findPlan = () => findBookPlan(plans.list(), draft.bookId);
  await plans.edit(() => (findPlan() ? [] : [{ ...draft, status: "active", deleted: false }]));
  return (findPlan() ?? draft).id;
}

/** Applies `changes` to the current record, so it never revives a plan that a sync has deleted. */
export function updatePlan(
  { plans }: UserData,
  planId: string,
  changes: Partial<Omit<Plan, "id" | "bookId">>,
): Promise<void> {
  return plans.edit(() => {
    const plan = plans.get(planId);
    return plan && !plan.deleted ? [{ ...plan, ...changes }] : [];
  });
}

/** Creates a card for each of `words` that has none in the plan. Returns how many it created. */
export async function addWordsToPlan(
  { cards, getNow }: UserData,
  planId: string,
  words: readonly Word[],
  today: DateString,
): Promise<number> {
  const addedAt = new Date(getNow()).toISOString();
  const getCard = ({ headword }: Word) => cards.get(getCardKey({ planId, headword }));
  let addedCount = 0;
  await cards.write(() => {
    const missingWords = uniqueBy(words, (word) => word.headword).filter((word) => {
      const card = getCard(word);
      return !card || isReverted(card);
    });
    addedCount = missingWords.length;
    return missingWords.map((word) => {
      const revertedCard = getCard(word);
      const updatedAt = revertedCard ? revertedCard.updatedAt + 1 : OLDEST_UPDATED_AT;
      return { ...createCard(planId, word, today), addedAt, updatedAt, isPending: true };
    });
  });
  return addedCount;
}
