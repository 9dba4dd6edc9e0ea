import { showToast } from "@/src/lib/components/toast";
import { i18n } from "@/src/lib/i18n/i18n";
import type { NotificationPermission, Notifications } from "@/src/lib/platform/notifications";

/** Holds "granted" or "denied". Set it to "denied" to preview a refusal. */
const PERMISSION_KEY = "notifications/permission";
/** A longer delay overflows setTimeout, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Delivers notifications as toasts while the page is open. The app reschedules after a reload. */
export function createBrowserNotifications(): Notifications {
  let timers: number[] = [];
  let tapListener: (() => void) | null = null;

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()).canAskAgain) await grantPermission();
      return getPermission();
    },
    openSystemSettings: grantPermission,
    async replaceScheduledNotifications(notifications) {
      timers.forEach((timer) => window.clearTimeout(timer));
      const action = { label: i18n.t("study.today.start"), onPress: () => tapListener?.() };
      timers = notifications
        .map(({ date, body }) => ({ body, delayMs: date.getTime() - Date.now() }))
        .filter(({ delayMs }) => delayMs <= MAX_TIMER_DELAY_MS)
        .map(({ body, delayMs }) => window.setTimeout(() => showToast(body, action), delayMs));
    },
    // A toast dismisses itself.
    dismissDeliveredNotifications: async () => {},
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const status = localStorage.getItem(PERMISSION_KEY);
  return { granted: status === "granted", canAskAgain: status === null };
}

async function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_KEY, "granted");
}
