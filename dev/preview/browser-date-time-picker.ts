import type { DateTimePicker } from "@/src/lib/platform/date-time-picker";

import { BrowserPickerWheels } from "./browser-picker-wheels";

export function createBrowserDateTimePicker(): DateTimePicker {
  return { presentation: "wheels", Wheels: BrowserPickerWheels };
}
