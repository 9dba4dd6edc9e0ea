import { screen, userEvent } from "@testing-library/react-native";

import { TODAY } from "@/dev/fixtures/study-records";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, renderApp, renderComponent, type TestApp } from "@/dev/testing/render-app";
import { addCalendarDays } from "@/src/lib/dates/calendar";

import { DailyCards } from "./daily-cards";

let app: TestApp;

beforeEach(async () => {
  jest.setSystemTime(new Date(`${TODAY}T21:00`));
  app = await loadTestApp();
});

async function markNextItemDone() {
  await userEvent.press((await screen.findAllByRole("button", { name: "Mark as done" }))[0]);
}

async function finishBothItems() {
  await markNextItemDone();
  await markNextItemDone();
}

/** Finishes each of the `dayCount` days up to today, except `skippedDate`. */
function storeHistory(dayCount: number, skippedDate?: string) {
  const records = Array.from({ length: dayCount }, (_, age) => addCalendarDays(TODAY, -age))
    .filter((date) => date !== skippedDate)
    .flatMap((date) =>
      (["word", "translation"] as const).map((kind) => ({
        date,
        kind,
        doneAt: `${date}T12:00:00Z`,
      })),
    );
  return app.session.userData.dailyDone.edit(() => records);
}

async function restartOffline() {
  screen.unmount();
  app.services.server.mode = "offline";
  app = await loadTestApp(app.services);
}

test("the translation is hidden until the user asks for it", async () => {
  renderComponent(app, <DailyCards />);
  await screen.findByText("Enzymes speed up reactions.");
  expect(screen.queryByText("酶能加快反应。")).toBeNull();

  await pressButton("Show translation");
  expect(screen.getByText("酶能加快反应。")).toBeOnTheScreen();
});

test("the word of the day can be saved as a favourite without its pack", async () => {
  renderComponent(app, <DailyCards />);
  await pressButton("Add to favourites");
  expect(app.session.userData.favourites.list()).toMatchObject([{ entryId: "networks:netmask" }]);
});

test("a day without items does not ask the user to finish them", async () => {
  app.services.server.daily.unpublishedDates = [TODAY];
  renderApp(app, "/daily");
  await screen.findByText("Start a streak");
  expect(screen.queryByText("Finish both to count today")).toBeNull();
});

test("the cards work offline 30 days later", async () => {
  renderComponent(app, <DailyCards />);
  await screen.findByText("Start a streak");
  await restartOffline();
  jest.setSystemTime(new Date("2027-03-31T09:00"));
  renderComponent(app, <DailyCards />);
  expect(await screen.findByText(/Mar 31/)).toBeOnTheScreen();
});

test("the cards offer a retry when nothing is cached", async () => {
  app.services.server.mode = "offline";
  renderComponent(app, <DailyCards />);
  await screen.findByText("Needs connection");
  app.services.server.mode = "normal";
  await pressButton("Retry");
  expect(await screen.findByText("netmask")).toBeOnTheScreen();
});

test("finishing both items starts a streak", async () => {
  renderApp(app, "/daily");
  await finishBothItems();
  expect(await screen.findByText("1-day streak")).toBeOnTheScreen();
});

test("the Study tab counts the items that are done", async () => {
  renderApp(app, "/study");
  await pressButton("Daily, 0 of 2 done");
  await markNextItemDone();
  await pressButton("Back");
  expect(await screen.findByText("1/2")).toBeOnTheScreen();
});

test("the archive has the last 30 days", async () => {
  renderApp(app, "/daily");
  expect(await screen.findAllByRole("button", { name: /netmask, 0 of 2 done/ })).toHaveLength(30);
});

test("finishing a missed day in the archive joins the streak", async () => {
  await storeHistory(5, "2027-02-28");
  renderApp(app, "/daily");
  await pressButton(/^Feb 28/);
  await finishBothItems();
  await pressButton("Back");
  expect(await screen.findByText("5-day streak")).toBeOnTheScreen();
});

describe("a gap before the cached days", () => {
  const gapDate = addCalendarDays(TODAY, -40);

  beforeEach(() => storeHistory(100, gapDate));

  test("ends the streak if it had items", async () => {
    renderComponent(app, <DailyCards />);
    expect(await screen.findByText("40-day streak")).toBeOnTheScreen();
  });

  test("is skipped if it had none, later also offline", async () => {
    app.services.server.daily.unpublishedDates = [gapDate];
    renderComponent(app, <DailyCards />);
    await screen.findByText("99-day streak");
    await restartOffline();
    renderComponent(app, <DailyCards />);
    expect(await screen.findByText("99-day streak")).toBeOnTheScreen();
  });
});
