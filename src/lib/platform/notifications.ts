export interface NotificationPermission {
  granted: boolean;
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
}

export interface ScheduledNotification {
  date: Date;
  title: string;
  body: string;
}

/** Local notifications, which the system delivers even when the app is not running. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Android shows `channelName` in the app's notification settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Cancels all pending notifications and schedules `notifications`. */
  replaceScheduledNotifications(
    notifications: readonly ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}
