import type { Word } from "@/src/lib/books/book";
import type { DateString } from "@/src/lib/dates/calendar";
import { groupBy } from "@/src/lib/dictionary/collections";
import { parseEntryId } from "@/src/lib/dictionary/entry-id";
import type { CardState } from "@/src/lib/user-data/records";

import { isLearned, isMastered, isReverted } from "./schedule";

/** The cards of one plan, grouped by state so that counting them does not visit each one. */
export class Deck {
  /** The dictionaries of the words that the user added. */
  readonly addedDictionaryIds = new Set<string>();
  private readonly cardsByHeadword = new Map<string, CardState>();
  private readonly ungradedCards = new Set<CardState>();
  private readonly masteredCards = new Set<CardState>();
  private readonly cardsByDueDate = new Map<DateString, Set<CardState>>();
  private unseenCache: { bookWords: readonly Word[]; unseenWords: Word[] } | null = null;

  get learnedCount(): number {
    return this.cardsByHeadword.size - this.ungradedCards.size;
  }

  get masteredCount(): number {
    return this.masteredCards.size;
  }

  /** Inserts `card`, or replaces the card with its headword. */
  setCard(card: CardState): void {
    const previousCard = this.cardsByHeadword.get(card.headword);
    if (previousCard) this.getGroup(previousCard).delete(previousCard);

    if (isReverted(card)) {
      // The word returns to its position in the book.
      this.cardsByHeadword.delete(card.headword);
      this.unseenCache = null;
      return;
    }
    if (!previousCard) this.unseenCache = null;
    this.cardsByHeadword.set(card.headword, card);
    this.getGroup(card).add(card);

    const addedEntry = card.addedAt === null ? null : parseEntryId(card.entryId);
    if (addedEntry) this.addedDictionaryIds.add(addedEntry.dictionaryId);
  }

  countDueCards(date: DateString): number {
    let dueCount = 0;
    this.cardsByDueDate.forEach((cards, dueDate) => {
      if (dueDate <= date) dueCount += cards.size;
    });
    return dueCount;
  }

  /** The longest overdue first. */
  listDueCards(date: DateString): CardState[] {
    return this.listScheduledCards().filter(({ nextDue }) => nextDue <= date);
  }

  /** The cards that are learned but not mastered, in order of their due dates. */
  listScheduledCards(): CardState[] {
    const dueDates = [...this.cardsByDueDate.keys()].sort();
    return dueDates.flatMap((dueDate) => [...(this.cardsByDueDate.get(dueDate) ?? [])]);
  }

  listMasteredCards(): CardState[] {
    return [...this.masteredCards];
  }

  countNewWords(bookWords: readonly Word[]): number {
    return this.ungradedCards.size + this.listUnseenWords(bookWords).length;
  }

  /** The added words, latest addition first, and then the rest of the book in order. */
  listNewWords(bookWords: readonly Word[]): Word[] {
    const additions = groupBy([...this.ungradedCards], (card) => card.addedAt);
    const additionTimes = [...additions.keys()].sort().reverse();
    const addedWords = additionTimes.flatMap((addedAt) => additions.get(addedAt) ?? []);
    return [...addedWords, ...this.listUnseenWords(bookWords)];
  }

  private listUnseenWords(bookWords: readonly Word[]): Word[] {
    if (this.unseenCache?.bookWords !== bookWords) {
      const unseenWords = bookWords.filter(({ headword }) => !this.cardsByHeadword.has(headword));
      this.unseenCache = { bookWords, unseenWords };
    }
    return this.unseenCache.unseenWords;
  }

  private getGroup(card: CardState): Set<CardState> {
    if (!isLearned(card)) return this.ungradedCards;
    if (isMastered(card)) return this.masteredCards;
    let group = this.cardsByDueDate.get(card.nextDue);
    if (!group) {
      group = new Set();
      this.cardsByDueDate.set(card.nextDue, group);
    }
    return group;
  }
}
