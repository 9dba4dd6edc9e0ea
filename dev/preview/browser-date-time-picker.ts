import type { DateTimePicker } from "@/src/lib/platform/date-time-picker";

export function createBrowserDateTimePicker(): DateTimePicker {
  return {};
}
