import type { DateTimePicker } from "./date-time-picker";

export function createExpoDateTimePicker(): DateTimePicker {
  return {};
}
