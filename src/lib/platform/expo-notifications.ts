import type { Notifications } from "./notifications";

export function createExpoNotifications(): Notifications {
  return {};
}
