import type { ReactElement } from "react";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { type DateString, formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { useLanguage } from "@/src/lib/i18n/language";

import { DayItems } from "./day-items";

export function ArchivedDayScreen({ date }: { date: DateString }): ReactElement {
  const title = formatDate(date, useToday(), useLanguage());
  return (
    <Screen>
      <TopBar title={title} />
      <ScreenScrollView>
        <DayItems date={date} />
      </ScreenScrollView>
    </Screen>
  );
}
