import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useToday } from "@/src/lib/dates/use-today";

import { Archive } from "./archive";
import { DayItems } from "./day-items";
import { StreakCard } from "./streak-card";

export function DailyScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Screen>
      <TopBar title={t("daily.title")} />
      <ScreenScrollView>
        <StreakCard today={today} />
        <DayItems date={today} />
        <Archive today={today} />
      </ScreenScrollView>
    </Screen>
  );
}
