import type { ReactElement } from "react";

import { ReminderPermissionBanner } from "@/src/lib/reminders/permission-banner";
import { ProgressScreen } from "@/src/lib/study/progress/progress-screen";

export default function ProgressRoute(): ReactElement {
  return <ProgressScreen banner={<ReminderPermissionBanner />} />;
}
