import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { BookRow } from "@/src/lib/books/book-row";
import { useBook } from "@/src/lib/books/use-books";
import { useToday } from "@/src/lib/dates/use-today";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { PlanEditScreen } from "./plan-edit-screen";
import { PlanForm } from "./plan-form";
import { returnToTab } from "../navigation";
import { createPlan, findBookPlan } from "../plans/plan-edits";
import { getDefaultPlanSettings } from "../rules/plan-settings";
import { RequestStatusScreen } from "../status-screen";

/** Creates a plan for a book. If the book has one already, it opens that one. */
export function PlanSetupScreen({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const today = useToday();
  const { value: book, ...request } = useBook(bookId);
  // Read once, so that the plan which this screen creates does not replace the form.
  const [existingPlan] = useState(() => findBookPlan(userData.plans.list(), bookId));

  if (existingPlan) return <PlanEditScreen planId={existingPlan.id} />;
  if (!book) return <RequestStatusScreen {...request} />;
  return (
    <PlanForm
      title={t("study.plan.setupTitle")}
      submitLabel={t("study.plan.create")}
      initialSettings={getDefaultPlanSettings(today)}
      wordCount={book.wordCount}
      dictionaryIds={book.dictionaryIds}
      onSave={(settings) => createPlan(userData, { id: randomUUID(), bookId, ...settings })}
      onSaved={() => returnToTab("/study")}
    >
      <BookRow book={book} />
    </PlanForm>
  );
}
