import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TabTopBar } from "@/src/lib/components/top-bar";

import { ActivityChart } from "./activity-chart";
import { PlanCard } from "./plan-card";
import { ChooseBookState } from "../choose-book-state";
import { usePlanOverviews } from "../plans/use-plans";
import { sumCounts } from "../rules/study-days";
import { StatisticsCard } from "../statistics-card";

interface ProgressScreenProps {
  /** Shown above the plans, when there are any. */
  banner: ReactNode;
}

export function ProgressScreen({ banner }: ProgressScreenProps): ReactElement {
  const { t } = useTranslation();
  const overviews = usePlanOverviews();
  const statistics = [
    { label: t("study.counts.learned"), value: sumCounts(overviews, "learnedCount") },
    { label: t("study.counts.mastered"), value: sumCounts(overviews, "masteredCount") },
    { label: t("study.counts.due"), value: sumCounts(overviews, "dueCount") },
  ];

  return (
    <Screen hasTabBar>
      <TabTopBar title={t("shell.tabs.progress")} />
      <ScreenScrollView>
        {overviews.length === 0 ? (
          <ChooseBookState
            title={t("study.progress.emptyTitle")}
            message={t("study.progress.emptyMessage")}
          />
        ) : (
          <>
            <StatisticsCard statistics={statistics} />
            <ActivityChart />
            <SectionHeading title={t("study.progress.plans")} />
            {banner}
            {overviews.map((overview) => (
              <PlanCard key={overview.plan.id} overview={overview} />
            ))}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
