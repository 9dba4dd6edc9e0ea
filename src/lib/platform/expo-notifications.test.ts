import * as ExpoNotifications from "expo-notifications";

import { createExpoNotifications } from "./expo-notifications";

let mockRequests = [];
let mockLastResponse = null;

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockRequests = []),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const DATE = new Date("2027-03-02T21:00");
const notifications = createExpoNotifications();

function replaceScheduledNotifications(body: string): Promise<void> {
  return notifications.replaceScheduledNotifications(
    [{ date: DATE, title: "Review", body }],
    "Reminders",
  );
}

beforeEach(() => jest.clearAllMocks());

test("a notification gets a date trigger on the named channel", async () => {
  await replaceScheduledNotifications("5 words");

  const [[channelId, channel]] = jest.mocked(ExpoNotifications.setNotificationChannelAsync).mock
    .calls;
  expect(channel.name).toBe("Reminders");
  expect(mockRequests).toMatchObject([{ trigger: { type: "date", date: DATE, channelId } }]);
});

test("overlapping replacements leave only the later notifications", async () => {
  await Promise.all([
    replaceScheduledNotifications("earlier"),
    replaceScheduledNotifications("later"),
  ]);
  expect(mockRequests).toMatchObject([{ content: { body: "later" } }]);
});

test("the channel exists before the permission prompt", async () => {
  await notifications.requestPermission("Reminders");

  const { setNotificationChannelAsync, requestPermissionsAsync } = jest.mocked(ExpoNotifications);
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("the tap that launched the app is reported once", () => {
  mockLastResponse = { actionIdentifier: "default" };
  const listener = jest.fn();

  const unsubscribe = notifications.subscribeToTaps(listener);
  unsubscribe();
  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
