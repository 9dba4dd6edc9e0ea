import { router } from "expo-router";

import type { DateString } from "@/src/lib/dates/calendar";

export function openDaily(): void {
  router.navigate("/daily");
}

export function openArchivedDay(date: DateString): void {
  router.navigate({ pathname: "/daily-archive", params: { date } });
}
