import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { ArchivedDayScreen } from "@/src/lib/daily/archived-day-screen";

export default function DailyArchiveRoute(): ReactElement {
  const { data: date } = z.iso.date().safeParse(useLocalSearchParams().date);
  return date === undefined ? <Redirect href="/daily" /> : <ArchivedDayScreen date={date} />;
}
