import { groupBy } from "@/src/lib/dictionary/collections";
import type { StoredRecord } from "@/src/lib/user-data/record-collection";
import type { CardState, Plan } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

type StoredCard = StoredRecord<CardState>;

/** Returns the live plans of each book that has more than one. */
export function findDuplicatePlans<Item extends Plan>(plans: readonly Item[]): Item[][] {
  const livePlans = plans.filter((plan) => !plan.deleted);
  const groups = [...groupBy(livePlans, (plan) => plan.bookId).values()];
  return groups.filter((group) => group.length > 1);
}

/** Keeps the plan `keptPlanId`, and deletes the other plans of its book. */
export async function keepPlan(
  userData: UserData,
  keptPlanId: string,
  syncOrThrow: () => Promise<void>,
): Promise<void> {
  // If another device has already chosen, the sync leaves no duplicate and that choice stands.
  await syncOrThrow();
  const { plans, cards } = userData;
  const group = findDuplicatePlans(plans.list()).find((candidates) =>
    candidates.some((plan) => plan.id === keptPlanId),
  );
  if (!group) return;

  const planIds = new Set(group.map((plan) => plan.id));
  await cards.write(() => {
    const groupCards = cards.list().filter((card) => planIds.has(card.planId));
    const cardsByWord = groupBy(groupCards, (card) => card.headword);
    return [...cardsByWord.values()].flatMap((wordCards) => inheritCard(wordCards, keptPlanId));
  });

  // The kept plan is stamped too, with the time of the tombstones. Of two opposite choices that
  // were made before either arrived, the later then wins for every plan, and one plan survives.
  const updatedAt = Math.max(userData.getNow(), ...group.map((plan) => plan.updatedAt + 1));
  await plans.write(() =>
    group.map((plan) => ({ ...plan, deleted: plan.id !== keptPlanId, updatedAt, isPending: true })),
  );
}

/** Returns the card that the kept plan takes for one word: none, if it has graded the word. */
function inheritCard(wordCards: readonly StoredCard[], keptPlanId: string): StoredCard[] {
  const ownCard = wordCards.find((card) => card.planId === keptPlanId);
  if (ownCard?.lastGrade) return [];
  const [card] = wordCards
    .filter(({ lastGrade }) => lastGrade !== null || ownCard === undefined)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  if (!card) return [];
  // The card keeps its time, so that a later grade still on another device wins over it.
  const updatedAt = ownCard ? Math.max(card.updatedAt, ownCard.updatedAt + 1) : card.updatedAt;
  return [{ ...card, planId: keptPlanId, updatedAt, isPending: true }];
}
