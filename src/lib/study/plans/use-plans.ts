import { useMemo, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import type { CachedRequestState } from "@/src/lib/api/use-cached-request";
import { type Book, MY_WORDS_BOOK_ID } from "@/src/lib/books/book";
import { useBookPrefetch } from "@/src/lib/books/use-book-prefetch";
import { useBooks } from "@/src/lib/books/use-books";
import { useToday } from "@/src/lib/dates/use-today";
import { useLocalize } from "@/src/lib/i18n/language";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { getDeckIndex, listPlanDecks } from "./deck-index";
import {
  computePlanProgress,
  type PlanContents,
  type PlanDeck,
  type PlanProgress,
} from "../rules/plan-progress";

export interface PlanOverview extends PlanContents, PlanProgress {
  title: string;
  /** Undefined for "My words". */
  book: CachedRequestState<Book> | undefined;
  /** While true, the title, `wordCount` and `newCount` are provisional. */
  isBookLoading: boolean;
  /** The dictionaries that hold the entries of the plan's words. */
  dictionaryIds: string[];
}

export function usePlanDecks(): PlanDeck[] {
  const { plans, cards } = useUserData();
  const planRecords = useRecords(plans);
  const deckIndex = useSyncExternalStore(cards.subscribe, () => getDeckIndex(cards));
  return useMemo(() => listPlanDecks(planRecords, deckIndex), [planRecords, deckIndex]);
}

/** Keeps on the device the book of each plan, also one from a sync, and the books for new plans. */
export function usePlanBooks(): void {
  useBooksInUse();
  useBookPrefetch();
}

/** The books of all plans, by id. */
function useBooksInUse(): Map<string, CachedRequestState<Book>> {
  const bookIds = useRecords(useUserData().plans)
    .filter(({ deleted, bookId }) => !deleted && bookId !== MY_WORDS_BOOK_ID)
    .map(({ bookId }) => bookId);
  return useBooks([...new Set(bookIds)]);
}

/** Every plan that is not deleted, with its title and today's counts. */
export function usePlanOverviews(): PlanOverview[] {
  const { t } = useTranslation();
  const localize = useLocalize();
  const today = useToday();
  const books = useBooksInUse();
  const studyDays = useRecords(useUserData().studyDays).filter(({ date }) => date === today);

  function getTitle(book: PlanOverview["book"]): string {
    if (!book) return t("books.myWords");
    return book.value ? localize(book.value.titleZh, book.value.titleEn) : t("books.book");
  }

  return usePlanDecks().map(({ plan, deck }) => {
    const book = books.get(plan.bookId);
    const contents = { plan, deck, bookWords: book ? book.value?.words : [], studyDays };
    const bookDictionaryIds = book?.value?.dictionaryIds ?? [];
    return {
      ...contents,
      ...computePlanProgress(contents, today),
      title: getTitle(book),
      book,
      isBookLoading: book !== undefined && !book.value && !book.error,
      dictionaryIds: [...new Set([...bookDictionaryIds, ...deck.addedDictionaryIds])],
    };
  });
}

/** The titles of the unfinished plans that have words in any of `dictionaryIds`. */
export function useDependentPlanTitles(dictionaryIds: readonly string[]): string[] {
  const dependentPlans = usePlanOverviews().filter(
    (overview) =>
      overview.status !== "done" && overview.dictionaryIds.some((id) => dictionaryIds.includes(id)),
  );
  return [...new Set(dependentPlans.map(({ title }) => title))];
}
