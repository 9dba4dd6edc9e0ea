import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { FakeNotifications } from "@/dev/fakes/fake-notifications";
import { buildCards, buildPlan, TODAY } from "@/dev/fixtures/study-records";
import { mockAppState } from "@/dev/testing/app-state";
import { loadTestApp, renderApp, type TestApp } from "@/dev/testing/render-app";

const TOMORROW = "2027-03-02";
const GRANTED = { granted: true, canAskAgain: false };

let app: TestApp;
let notifications: FakeNotifications;
let setAppState: ReturnType<typeof mockAppState>;

beforeEach(async () => {
  jest.setSystemTime(new Date(`${TODAY}T19:00`));
  setAppState = mockAppState();
  app = await loadTestApp();
  notifications = app.services.notifications;
});

/** Stores a plan with a reminder at 20:00, and 5 cards that are due on `nextDue`. */
async function storePlan(nextDue: string): Promise<void> {
  const { plans, cards } = app.session.userData;
  await plans.edit(() => [buildPlan({ bookId: "my-words" })]);
  await cards.edit(() => buildCards(5, { nextDue }));
}

function waitForFirstReminder(date: string): Promise<void> {
  return waitFor(() =>
    expect(notifications.scheduled[0]).toMatchObject({
      date: new Date(`${date}T20:00`),
      body: "5 words are due today.",
    }),
  );
}

test("permission is requested at the first plan, not at launch", async () => {
  renderApp(app, "/progress");
  await screen.findByText("No plans yet");
  expect(notifications.permission.granted).toBe(false);

  await act(() => storePlan(TOMORROW));

  await waitForFirstReminder(TOMORROW);
});

describe("with permission", () => {
  beforeEach(async () => {
    notifications.permission = GRANTED;
    await storePlan(TODAY);
  });

  test("finishing the reviews cancels today's reminder and dismisses delivered ones", async () => {
    notifications.deliveredCount = 1;
    renderApp(app, "/progress");
    await waitForFirstReminder(TODAY);
    expect(notifications.deliveredCount).toBe(1);

    await act(() => storePlan(TOMORROW));

    await waitForFirstReminder(TOMORROW);
    expect(notifications.deliveredCount).toBe(0);
  });

  test("closing the app during a session schedules tomorrow's reminder", async () => {
    renderApp(app, "/session");
    await act(() => storePlan(TOMORROW));
    await setAppState("background");
    await waitForFirstReminder(TOMORROW);
  });

  test("a tap that launches the app opens the session", async () => {
    notifications.tapNotification();
    renderApp(app);
    expect(await screen.findByText("1 / 5")).toBeOnTheScreen();
  });

  test("a tap while the app runs opens the session", async () => {
    renderApp(app, "/progress");
    await act(async () => notifications.tapNotification());
    expect(await screen.findByText("1 / 5")).toBeOnTheScreen();
  });
});

describe("after a refusal", () => {
  beforeEach(async () => {
    notifications.promptResponse = "refuse";
    renderApp(app, "/progress");
    await act(() => storePlan(TODAY));
    await screen.findByRole("button", { name: "Open settings" });
  });

  test("reminders are skipped", async () => {
    await setAppState("background");
    expect(notifications.scheduled).toEqual([]);
  });

  test("the banner opens the system settings", async () => {
    await userEvent.press(screen.getByRole("button", { name: "Open settings" }));
    expect(notifications.hasOpenedSystemSettings).toBe(true);
  });

  test("a permission granted in the system settings takes effect on return", async () => {
    await setAppState("background");
    notifications.permission = GRANTED;
    await setAppState("active");

    await waitForFirstReminder(TODAY);
    expect(screen.queryByText("Review reminders are off")).toBeNull();
  });
});
