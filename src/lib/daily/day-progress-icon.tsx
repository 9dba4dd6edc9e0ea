import type { ReactElement } from "react";

import { Icon } from "@/src/lib/components/icon";

import { ITEMS_PER_DAY } from "./streak";

/** An empty, half-filled or checked circle for the number of a day's items that are done. */
export function DayProgressIcon({ doneCount }: { doneCount: number }): ReactElement {
  if (doneCount === 0) return <Icon name="circle-outline" color="secondaryText" />;
  return (
    <Icon name={doneCount === ITEMS_PER_DAY ? "check-circle" : "circle-half-full"} color="accent" />
  );
}
