import type { RecordCollection } from "@/src/lib/user-data/record-collection";
import type { CardState, Plan } from "@/src/lib/user-data/records";

import { Deck } from "../rules/deck";
import type { PlanDeck } from "../rules/plan-progress";

/** Decks by plan id. */
export type DeckIndex = ReadonlyMap<string, Deck>;

const indexesByCollection = new WeakMap<RecordCollection<CardState>, DeckIndex>();

/**
 * The first call reads every card. After that only changed cards are applied, and each change
 * yields a new map of the same decks, so that React can tell that it happened.
 */
export function getDeckIndex(cards: RecordCollection<CardState>): DeckIndex {
  let index = indexesByCollection.get(cards);
  if (!index) {
    index = applyCards(new Map(), cards.list());
    indexesByCollection.set(cards, index);
    cards.subscribe((changedCards) => {
      indexesByCollection.set(cards, applyCards(getDeckIndex(cards), changedCards));
    });
  }
  return index;
}

/** Pairs each plan with its deck. A deleted plan is omitted, which hides its cards. */
export function listPlanDecks(plans: readonly Plan[], index: DeckIndex): PlanDeck[] {
  return plans
    .filter((plan) => !plan.deleted)
    .map((plan) => ({ plan, deck: index.get(plan.id) ?? new Deck() }));
}

function applyCards(index: DeckIndex, cards: readonly CardState[]): DeckIndex {
  const decks = new Map(index);
  for (const card of cards) {
    let deck = decks.get(card.planId);
    if (!deck) {
      deck = new Deck();
      decks.set(card.planId, deck);
    }
    deck.setCard(card);
  }
  return decks;
}
