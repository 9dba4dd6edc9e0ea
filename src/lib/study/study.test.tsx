import { act, screen, userEvent } from "@testing-library/react-native";

import {
  buildCard,
  buildCards,
  buildPlan,
  buildWord,
  PLAN_ID,
  TODAY,
} from "@/dev/fixtures/study-records";
import { advanceTime } from "@/dev/testing/advance-time";
import { mockAppState } from "@/dev/testing/app-state";
import { pressButton } from "@/dev/testing/press-button";
import {
  loadTestApp,
  loadTestAppWithPacks,
  renderApp,
  renderComponent,
  type TestApp,
} from "@/dev/testing/render-app";
import { Text } from "@/src/lib/components/text";
import type { CardState, Plan } from "@/src/lib/user-data/records";

import { AddToPlanSheet } from "./add-to-plan-sheet";
import { useDependentPlanTitles } from "./plans/use-plans";
import { ReviewButton } from "./review-button";
import { DOUBLE_TAP_INTERVAL_MS } from "./session/double-tap-guard";

const MY_WORDS_PLAN = buildPlan({ bookId: "my-words" });

let app: TestApp;

beforeEach(async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:55`));
  app = await loadTestAppWithPacks();
});

async function storePlan(plan: Plan, cards: CardState[] = []): Promise<void> {
  await app.session.userData.plans.edit(() => [plan]);
  await app.session.userData.cards.edit(() => cards);
}

/** Presses a button that ignores taps for `DOUBLE_TAP_INTERVAL_MS` after it appears. */
async function pressGuardedButton(name: string | RegExp): Promise<void> {
  await screen.findByRole("button", { name });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

/** Lets the pending requests finish, and then launches the app at `url` without a network. */
async function restartOffline(url: string): Promise<void> {
  await advanceTime(1_000);
  await advanceTime(1_000);
  screen.unmount();
  app.services.server.mode = "offline";
  renderApp(await loadTestApp(app.services), url);
}

describe("plan setup", () => {
  test("saves the picked pace, time and start date", async () => {
    renderApp(app, "/plan-setup?bookId=networks");
    await userEvent.press(await screen.findByRole("radio", { name: "10 a day" }));
    app.services.dateTimePicker.selection = new Date("2027-03-10T07:30");
    await pressButton(/Daily reminder/);
    await pressButton(/Start date/);
    await pressButton("Create plan");

    expect(await screen.findByText("Starts Mar 10")).toBeOnTheScreen();
    expect(app.session.userData.plans.list()).toMatchObject([
      { newPerDay: 10, reminderTime: "07:30" },
    ]);
  });

  test("refuses a pace out of range", async () => {
    renderApp(app, "/plan-setup?bookId=networks");
    await userEvent.paste(await screen.findByLabelText("New words per day"), "201");

    expect(screen.getByText("Enter a whole number from 5 to 200.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create plan" })).toBeDisabled();
  });

  test("closes without a plan once the user agrees to discard the changes", async () => {
    renderApp(app, "/book?bookId=networks");
    await pressButton("Create plan");
    await userEvent.press(await screen.findByRole("radio", { name: "10 a day" }));
    await pressButton("Back");
    await pressButton("Discard");

    expect(await screen.findByRole("heading", { name: "Word book" })).toBeOnTheScreen();
    expect(app.session.userData.plans.list()).toEqual([]);
  });

  test("works offline for a book of the installed packs that was never opened", async () => {
    renderApp(app, "/translate");
    await restartOffline("/study");
    await pressButton(/Network Terms/);
    await pressButton("Create plan");
    await pressButton("Create plan");
    expect(await screen.findByText("Today: 7 new · 0 to review")).toBeOnTheScreen();
  });

  test("shows no finish date that has passed", async () => {
    await storePlan(MY_WORDS_PLAN, [buildCard("router")]);
    renderApp(app, `/plan-edit?planId=${PLAN_ID}`);
    await screen.findByRole("heading", { name: "Edit plan" });
    expect(screen.queryByText("Estimated finish of new words")).toBeNull();
  });

  test("opens the existing plan of the book", async () => {
    await storePlan(buildPlan());
    renderApp(app, "/plan-setup?bookId=networks");
    expect(await screen.findByRole("heading", { name: "Edit plan" })).toBeOnTheScreen();
  });
});

describe("a session", () => {
  test("stores no grade for a double tap on reveal", async () => {
    await storePlan(buildPlan());
    renderApp(app, "/session");
    await pressGuardedButton("Show answer");
    await advanceTime(80);
    await userEvent.press(screen.getByRole("button", { name: /Vague/ }));

    expect(await screen.findByText("路由器")).toBeOnTheScreen();
    expect(app.session.userData.cards.list()).toEqual([]);
  });

  test("shows when each grade returns the card", async () => {
    await storePlan(MY_WORDS_PLAN, [buildCard("router", { stage: 2 })]);
    renderApp(app, "/session");
    await pressGuardedButton("Show answer");

    expect(screen.getByRole("button", { name: "Forgot" })).toHaveTextContent(/Again shortly/);
    expect(screen.getByRole("button", { name: "Vague" })).toHaveTextContent(/Tomorrow/);
    expect(screen.getByRole("button", { name: "Know" })).toHaveTextContent(/In 7 days/);
  });

  test("offers to retry a grade that could not be saved", async () => {
    await storePlan(MY_WORDS_PLAN, [buildCard("router", { stage: 2 })]);
    renderApp(app, "/session");
    await pressGuardedButton("Show answer");
    app.services.storage.writeError = new Error("disk full");
    await pressGuardedButton(/Know/);
    app.services.storage.writeError = null;
    await pressButton("Retry");

    expect(await screen.findByText("Session complete")).toBeOnTheScreen();
    expect(app.session.userData.cards.list()).toMatchObject([{ stage: 3 }]);
  });

  test("shows the sentence saved with the word's favourite", async () => {
    await storePlan(buildPlan());
    const favourite = { ...buildWord("router"), id: "id", createdAt: TODAY, deleted: false };
    await app.session.userData.favourites.edit(() => [
      { ...favourite, sentence: "Reboot the router." },
    ]);
    renderApp(app, "/session");
    expect(await screen.findByText("Reboot the router.")).toBeOnTheScreen();
  });

  test("goes on past a card whose entry cannot be read", async () => {
    app = await loadTestApp();
    app.services.server.mode = "offline";
    await storePlan(MY_WORDS_PLAN, [buildCard("router"), buildCard("packet")]);
    renderApp(app, "/session");
    await pressGuardedButton("Show answer");
    expect(await screen.findByText("This word’s meaning isn’t on your phone")).toBeOnTheScreen();

    await pressButton("Skip for now");

    expect(await screen.findByRole("heading", { name: "packet" })).toBeOnTheScreen();
  });

  test("works offline after a restart for a plan that arrived by sync", async () => {
    app = await loadTestApp();
    renderApp(app, "/translate");
    await act(() => storePlan(buildPlan()));
    await restartOffline("/session");
    expect(await screen.findByText("1 / 5")).toBeOnTheScreen();
  });
});

describe("cards that become due at midnight", () => {
  const BADGE_LABEL = "Start today’s review, 12 words due";
  let setAppState: ReturnType<typeof mockAppState>;

  beforeEach(async () => {
    setAppState = mockAppState();
    await storePlan(MY_WORDS_PLAN, buildCards(12, { nextDue: "2027-03-02" }));
  });

  async function resumeAfterMidnight(): Promise<void> {
    await setAppState("background");
    jest.setSystemTime(new Date("2027-03-02T00:05"));
    await setAppState("active");
  }

  test("reach the badge while the app stays open", async () => {
    renderComponent(app, <ReviewButton />);
    await advanceTime(5 * 60_000);
    expect(screen.getByRole("button", { name: BADGE_LABEL })).toBeOnTheScreen();
  });

  test("reach the badge when the app resumes", async () => {
    renderComponent(app, <ReviewButton />);
    await resumeAfterMidnight();
    expect(screen.getByRole("button", { name: BADGE_LABEL })).toBeOnTheScreen();
  });

  test("reach the session when the app resumes", async () => {
    renderApp(app, "/session");
    await screen.findByText("Nothing to study right now");
    await resumeAfterMidnight();
    expect(await screen.findByText("1 / 12")).toBeOnTheScreen();
  });

  describe("during a session", () => {
    beforeEach(async () => {
      await storePlan(MY_WORDS_PLAN, [buildCard("router")]);
      renderApp(app, "/session");
      await pressGuardedButton("Show answer");
    });

    test("do not interrupt it", async () => {
      await advanceTime(10 * 60_000);
      expect(screen.getByText("1 / 1")).toBeOnTheScreen();
    });

    test("join it when the app resumes", async () => {
      await resumeAfterMidnight();
      expect(await screen.findByText("1 / 13")).toBeOnTheScreen();
    });
  });
});

describe("progress", () => {
  beforeEach(async () => {
    await storePlan(buildPlan(), [buildCard("router")]);
    renderApp(app, "/progress");
    await screen.findByText("Learned 1 · Mastered 0 · Due 1");
    await pressButton("Options for Network Terms");
  });

  test("shows nothing due for a paused plan", async () => {
    await pressButton("Pause plan");
    expect(await screen.findByText("Learned 1 · Mastered 0")).toBeOnTheScreen();
  });

  test("deletes a plan after confirmation", async () => {
    await pressButton("Delete plan");
    await pressButton("Delete");
    expect(await screen.findByText("No plans yet")).toBeOnTheScreen();
  });
});

describe("a plan's screen", () => {
  beforeEach(async () => {
    await storePlan(MY_WORDS_PLAN, [
      buildCard("router", { nextDue: "2027-03-05" }),
      buildCard("packet", { stage: 0, lastGrade: null, addedAt: TODAY }),
      buildCard("port", { stage: 7 }),
    ]);
    renderApp(app, "/study");
    await pressButton(/My words/);
  });

  test("shows when a learned word returns", async () => {
    expect(await screen.findByRole("button", { name: "router" })).toHaveTextContent(/Review Mar 5/);
  });

  test.each([
    ["New 1", "packet"],
    ["Mastered 1", "port"],
  ])("lists the words of %s", async (groupName, expectedHeadword) => {
    await userEvent.press(await screen.findByRole("radio", { name: groupName }));
    expect(await screen.findByText(expectedHeadword)).toBeOnTheScreen();
  });
});

test.each([
  ["Resume plan", buildPlan({ status: "paused" })],
  ["Start today", buildPlan({ startDate: "2027-03-10" })],
])("%s on the Study tab offers the plan's words at once", async (label, plan) => {
  await storePlan(plan);
  renderApp(app, "/study");
  await pressGuardedButton(label);
  expect(await screen.findByText("Today: 5 new · 0 to review")).toBeOnTheScreen();
});

describe("adding words", () => {
  const sheet = <AddToPlanSheet words={["router", "port"].map(buildWord)} onClose={() => {}} />;

  test("creates My words in one tap", async () => {
    renderComponent(app, sheet);
    await pressButton(/My words/);

    expect(await screen.findByText("Added 2 words to “My words”")).toBeOnTheScreen();
    expect(app.session.userData.plans.list()).toMatchObject([{ bookId: "my-words" }]);
  });

  test("reports the words that the plan already has", async () => {
    await storePlan(buildPlan(), [buildCard("router")]);
    renderComponent(app, sheet);
    await pressButton(/Network Terms/);
    expect(await screen.findByText(/Added 1 word .* \(1 already there\)/)).toBeOnTheScreen();
  });
});

function DependentPlans({ dictionaryId }: { dictionaryId: string }) {
  return <Text>{useDependentPlanTitles([dictionaryId]).join()}</Text>;
}

test.each([
  ["its book", "networks", "Network Terms"],
  ["a word added to it", "aviation", "My words"],
])("a plan depends on the dictionary of %s", async (_name, dictionaryId, expectedTitles) => {
  const addedCard = buildCard("lift", { entryId: "aviation:lift", addedAt: TODAY });
  await storePlan(MY_WORDS_PLAN, [addedCard]);
  await storePlan(buildPlan({ id: "book-plan" }));
  renderComponent(app, <DependentPlans dictionaryId={dictionaryId} />);
  expect(await screen.findByText(expectedTitles)).toBeOnTheScreen();
});
