import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BookTile } from "@/src/lib/books/book-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { PlanForm } from "./plan-form";
import { DeletedPlanScreen } from "../deleted-plan-screen";
import { describePlanCounts } from "../plans/describe-counts";
import { updatePlan } from "../plans/plan-edits";
import { usePlanOverviews } from "../plans/use-plans";

export function PlanEditScreen({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const overview = usePlanOverviews().find(({ plan }) => plan.id === planId);
  if (!overview) return <DeletedPlanScreen />;

  const { title, book, wordCount } = overview;
  const { newPerDay, reminderTime, startDate } = overview.plan;
  return (
    <PlanForm
      title={t("study.plan.edit")}
      submitLabel={t("common.save")}
      initialSettings={{ newPerDay, reminderTime, startDate }}
      wordCount={wordCount}
      dictionaryIds={overview.dictionaryIds}
      onSave={(settings) => updatePlan(userData, planId, settings)}
      onSaved={navigateBack}
    >
      <ListRow
        leading={<BookTile book={book?.value} />}
        title={title}
        subtitle={describePlanCounts(overview, t)}
      />
    </PlanForm>
  );
}
