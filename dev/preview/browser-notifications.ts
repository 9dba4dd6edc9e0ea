import type { Notifications } from "@/src/lib/platform/notifications";

export function createBrowserNotifications(): Notifications {
  return {};
}
