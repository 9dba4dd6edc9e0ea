import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";

import { DeletedPlanScreen } from "./deleted-plan-screen";
import { PlanWords } from "./plan-words";
import { usePlanOverviews } from "./plans/use-plans";
import { PlanMenu } from "./progress/plan-menu";
import { TodayCard } from "./today-card";

/** One plan: what it asks for today, and all its words. */
export function PlanScreen({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const overview = usePlanOverviews().find(({ plan }) => plan.id === planId);
  if (!overview) return <DeletedPlanScreen />;

  const { plan, title, dictionaryIds } = overview;
  return (
    <Screen>
      <TopBar title={t("study.plan.title")}>
        <PlanMenu plan={plan} title={title} />
      </TopBar>
      <PlanWords overview={overview}>
        <TodayCard overview={overview} isPrimary />
        <MissingPacksBanner dictionaryIds={dictionaryIds} message={t("study.plan.missingPacks")} />
      </PlanWords>
    </Screen>
  );
}
