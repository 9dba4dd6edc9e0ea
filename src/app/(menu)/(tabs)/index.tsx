import type { ReactElement } from "react";

import { DailyCards } from "@/src/lib/daily/daily-cards";
import { InputButtons } from "@/src/lib/recognition/input-buttons";
import { SearchScreen } from "@/src/lib/search/search-screen";

export default function SearchRoute(): ReactElement {
  return <SearchScreen dailyCards={<DailyCards />} inputButtons={<InputButtons />} />;
}
