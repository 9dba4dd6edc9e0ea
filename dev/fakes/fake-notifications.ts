import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/src/lib/platform/notifications";

/** A phone's notification center in memory. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = { granted: false, canAskAgain: true };
  /** What the user chooses at the system prompt. */
  promptResponse: "allow" | "refuse" = "allow";
  scheduled: readonly ScheduledNotification[] = [];
  deliveredCount = 0;
  hasOpenedSystemSettings = false;
  private tapListener: (() => void) | null = null;
  private hasLaunchTap = false;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission.canAskAgain) {
      this.permission = { granted: this.promptResponse === "allow", canAskAgain: false };
    }
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.hasOpenedSystemSettings = true;
  }

  async replaceScheduledNotifications(
    notifications: readonly ScheduledNotification[],
  ): Promise<void> {
    this.scheduled = notifications;
  }

  async dismissDeliveredNotifications(): Promise<void> {
    this.deliveredCount = 0;
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListener = listener;
    if (this.hasLaunchTap) listener();
    this.hasLaunchTap = false;
    return () => (this.tapListener = null);
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(): void {
    if (this.tapListener) this.tapListener();
    else this.hasLaunchTap = true;
  }
}
