import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { FIXED_TARGET_ZH } from "@/dev/fixtures/translations";
import { advanceTime } from "@/dev/testing/advance-time";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, loadTestAppWithPacks, renderApp } from "@/dev/testing/render-app";
import { signInAndSync } from "@/dev/testing/sync-device";
import { TestServices } from "@/dev/testing/test-services";

jest.mock("expo-clipboard");

const SENTENCE = "The router forwards packets.";

async function submitText(text = SENTENCE) {
  fireEvent.changeText(await screen.findByLabelText("English text"), text);
  await pressButton("Translate text");
}

function listRequestBodies({ services }) {
  return services.server.requests
    .filter(({ route }) => route === "POST /translate")
    .map(({ body }) => body);
}

async function restartApp({ services }, url: string) {
  await advanceTime(1_000);
  screen.unmount();
  renderApp(await loadTestApp(services), url);
}

async function renderTranslation(app) {
  renderApp(app, "/translate");
  await submitText();
  await screen.findByText(FIXED_TARGET_ZH);
}

async function restartAtHistory() {
  const app = await loadTestApp();
  await renderTranslation(app);
  app.services.server.mode = "offline";
  await restartApp(app, "/translation-history");
}

test("a text over the limit is kept whole and not sent", async () => {
  const app = await loadTestApp();
  renderApp(app, "/translate");

  await submitText("a".repeat(2_003));

  expect(await screen.findByText("Too long. Remove 3 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("English text")).toHaveDisplayValue("a".repeat(2_003));
  expect(listRequestBodies(app)).toEqual([]);
});

test("the selected fields are sent as a hint", async () => {
  const app = await loadTestAppWithPacks([]);
  renderApp(app, "/translate");
  fireEvent.press(await screen.findByRole("checkbox", { name: /aerospace/i }));
  await screen.findByRole("checkbox", { name: /aerospace/i, checked: true });

  await submitText();

  await screen.findByText(FIXED_TARGET_ZH);
  expect(listRequestBodies(app)).toEqual([{ text: SENTENCE, fieldIds: ["aerospace"] }]);
});

test.each([
  ["offline", "Needs connection"],
  ["timeout", "That took too long. Try again."],
  ["serverError", "The server failed. Try again."],
])("a request that fails in the %s mode shows %p and can be retried", async (mode, message) => {
  const app = await loadTestApp();
  app.services.server.mode = mode;
  renderApp(app, "/translate");
  await submitText();
  await screen.findByText(message);

  app.services.server.mode = "normal";
  await pressButton("Retry");

  expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
});

test("tapping the English text returns to the editor with it", async () => {
  renderApp(await loadTestApp(), "/translate");
  await submitText();

  await pressButton(/^Edit text/);

  expect(await screen.findByLabelText("English text")).toHaveDisplayValue(SENTENCE);
});

test("clearing the text can be undone", async () => {
  renderApp(await loadTestApp(), "/translate");
  fireEvent.changeText(await screen.findByLabelText("English text"), SENTENCE);

  await pressButton("Clear");
  await pressButton("Undo");

  expect(await screen.findByLabelText("English text")).toHaveDisplayValue(SENTENCE);
});

test("pasting into the empty editor translates at once", async () => {
  jest.mocked(getStringAsync).mockResolvedValue(SENTENCE);
  renderApp(await loadTestApp(), "/translate");

  await pressButton("Paste");

  expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
});

test("pasting continues an untranslated draft", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("packets.");
  renderApp(await loadTestApp(), "/translate");
  fireEvent.changeText(await screen.findByLabelText("English text"), "It drops");

  await pressButton("Paste");

  expect(await screen.findByDisplayValue("It drops\npackets.")).toBeOnTheScreen();
});

test("pasting over a result translates only the new text", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("It drops packets.");
  await renderTranslation(await loadTestApp());

  await pressButton("Paste and translate");

  expect(await screen.findByText("It drops packets.")).toBeOnTheScreen();
});

test("an article has no meaning of its own", async () => {
  await renderTranslation(await loadTestApp());

  expect(screen.getByRole("button", { name: "The, article" })).toHaveTextContent(/–/);
});

test("a full stop is not underlined with its word", async () => {
  await renderTranslation(await loadTestApp());

  expect(screen.getByText(".")).not.toHaveStyle({ borderBottomWidth: 2 });
});

test("an untranslated draft survives a restart", async () => {
  const app = await loadTestApp();
  renderApp(app, "/translate");
  fireEvent.changeText(await screen.findByLabelText("English text"), SENTENCE);

  await restartApp(app, "/translate");

  expect(await screen.findByDisplayValue(SENTENCE)).toBeOnTheScreen();
});

test("a translated text is not restored as a draft", async () => {
  const app = await loadTestApp();
  await renderTranslation(app);

  await restartApp(app, "/translate");

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByLabelText("English text")).toHaveDisplayValue("");
});

test("signing out removes the account's translation from the screen", async () => {
  const app = await loadTestApp();
  await signInAndSync(app);
  await renderTranslation(app);

  await act(() => app.session.signOut());

  expect(await screen.findByLabelText("English text")).toHaveDisplayValue("");
});

test("a past translation opens offline after a restart", async () => {
  await restartAtHistory();

  fireEvent.press(await screen.findByText(SENTENCE));

  expect(await screen.findByRole("button", { name: "router, noun, 路由器" })).toBeOnTheScreen();
});

test("deleting the only translation empties the history", async () => {
  await restartAtHistory();

  await pressButton("Delete translation");

  expect(await screen.findByText("No translations yet")).toBeOnTheScreen();
});

test("a shared sentence is translated at launch", async () => {
  const app = await loadTestApp();
  app.services.sharedText.text = SENTENCE;

  renderApp(app, "/share");

  expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
});

test("a shared term fills the search box at launch", async () => {
  const app = await loadTestApp();
  app.services.sharedText.text = "packet loss";

  renderApp(app, "/share");

  expect(await screen.findByDisplayValue("packet loss")).toBeOnTheScreen();
});

test("a share leaves no screen of its own to go back to", async () => {
  const app = await loadTestApp();
  app.services.sharedText.text = "packet loss";

  renderApp(app, "/share");

  await screen.findByDisplayValue("packet loss");
  expect(router.canGoBack()).toBe(false);
});

test("a sentence shared before the first run is translated after it", async () => {
  const app = await loadTestApp(new TestServices(), { hasCompletedFirstRun: false });
  app.services.sharedText.text = SENTENCE;
  renderApp(app, "/share");

  await pressButton("Get started");
  await pressButton("Start without downloading");

  expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
});
