import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MY_WORDS_BOOK_ID, type Word } from "@/src/lib/books/book";
import { OptionSheet, type SheetOption } from "@/src/lib/components/option-sheet";
import { saveWithRetryToast, showToast } from "@/src/lib/components/toast";
import { getToday } from "@/src/lib/dates/use-today";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { addWordsToPlan, createPlan } from "./plans/plan-edits";
import { type PlanOverview, usePlanOverviews } from "./plans/use-plans";
import { getDefaultPlanSettings } from "./rules/plan-settings";

interface AddToPlanSheetProps {
  words: readonly Word[];
  /** Called once the words are saved, which is after `onClose`. */
  onAdded?: () => void;
  onClose: () => void;
}

/** Adds `words` to the plan that the user chooses, and reports the outcome in a toast. */
export function AddToPlanSheet({ words, onAdded, onClose }: AddToPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const overviews = usePlanOverviews();

  function describeOutcome(count: number, title: string): string {
    if (count === 0) return t("study.add.alreadyAdded", { title });
    const existingCount = new Set(words.map(({ headword }) => headword)).size - count;
    return existingCount === 0
      ? t("study.add.added", { count, title })
      : t("study.add.partlyAdded", { count, title, existingCount });
  }

  async function addWords(planId: string, title: string): Promise<void> {
    const addedCount = await addWordsToPlan(userData, planId, words, getToday());
    showToast(describeOutcome(addedCount, title));
    onAdded?.();
  }

  async function addWordsToNewPlan(): Promise<void> {
    const settings = getDefaultPlanSettings(getToday());
    const draft = { id: randomUUID(), bookId: MY_WORDS_BOOK_ID, ...settings };
    await addWords(await createPlan(userData, draft), t("books.myWords"));
  }

  function buildPlanOption({ plan, title, wordCount, status }: PlanOverview): SheetOption {
    const size = t("books.wordCount", { count: wordCount });
    return {
      label: title,
      description: status === "active" ? size : `${size} · ${t(`study.status.${status}`)}`,
      icon: plan.bookId === MY_WORDS_BOOK_ID ? "notebook-outline" : "book-outline",
      onSelect: () => saveWithRetryToast(() => addWords(plan.id, title)),
    };
  }

  const options = overviews.map(buildPlanOption);
  if (!overviews.some(({ plan }) => plan.bookId === MY_WORDS_BOOK_ID)) {
    options.unshift({
      label: t("books.myWords"),
      description: t("study.add.createMyWords"),
      icon: "notebook-plus-outline",
      onSelect: () => saveWithRetryToast(addWordsToNewPlan),
    });
  }

  const count = words.length;
  const title = count === 1 ? t("study.add.title") : t("study.add.titleWithCount", { count });
  return <OptionSheet title={title} options={options} onClose={onClose} />;
}
