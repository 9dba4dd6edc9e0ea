import * as ExpoNotifications from "expo-notifications";
import { Linking } from "react-native";

import { TaskQueue } from "@/src/lib/storage/task-queue";

import type { Notifications, ScheduledNotification } from "./notifications";

const CHANNEL_ID = "reminders";

export function createExpoNotifications(): Notifications {
  // Overlapping replacements would leave the notifications of both.
  const scheduleQueue = new TaskQueue();

  // Without a handler, a notification that fires while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: ExpoNotifications.getPermissionsAsync,
    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await saveChannel(channelName);
      return ExpoNotifications.requestPermissionsAsync();
    },
    openSystemSettings: () => Linking.openSettings(),
    replaceScheduledNotifications: (notifications, channelName) =>
      scheduleQueue.run(async () => {
        await saveChannel(channelName);
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await Promise.all(notifications.map(scheduleNotification));
      }),
    dismissDeliveredNotifications: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}

/** Does nothing on iOS, which has no channels. */
async function saveChannel(name: string): Promise<void> {
  const importance = ExpoNotifications.AndroidImportance.DEFAULT;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

function scheduleNotification({ date, title, body }: ScheduledNotification): Promise<string> {
  const type = ExpoNotifications.SchedulableTriggerInputTypes.DATE;
  return ExpoNotifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { type, date, channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: () => void): () => void {
  function reportTap(): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  if (ExpoNotifications.getLastNotificationResponse()) reportTap();
  return () => subscription.remove();
}
