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
    return listInheritedCards(groupCards, keptPlanId);
  });

  // The kept plan is stamped too, with the time of the tombstones. Of two opposite choices that
  // were made before either arrived, the later then wins for every plan, and one plan survives.
  const updatedAt = Math.max(userData.getNow(), ...group.map((plan) => plan.updatedAt + 1));
  await plans.write(() =>
    group.map((plan) => ({ ...plan, deleted: plan.id !== keptPlanId, updatedAt, isPending: true })),
  );
}

/** Returns, for each word that the kept plan has not graded, the latest card of another plan. */
function listInheritedCards(cards: readonly StoredCard[], keptPlanId: string): StoredCard[] {
  return [...groupBy(cards, (card) => card.headword).values()]
    .filter(
      (wordCards) =>
        !wordCards.some((card) => card.planId === keptPlanId && card.lastGrade !== null),
    )
    .map((wordCards) =>
      wordCards.reduce((latest, card) => (card.updatedAt > latest.updatedAt ? card : latest)),
    )
    .map((card) => ({ ...card, planId: keptPlanId, isPending: true }));
}
