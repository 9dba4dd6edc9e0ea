import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { FAKE_SIGN_IN_CODE } from "@/dev/fake-routes/fake-accounts";
import { buildCards, buildPlan } from "@/dev/fixtures/study-records";
import { advanceTime } from "@/dev/testing/advance-time";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, renderApp } from "@/dev/testing/render-app";
import {
  EMAIL,
  launchSignedInDevice,
  listFavourites,
  saveFavourites,
  signInAndSync,
  syncDevices,
} from "@/dev/testing/sync-device";
import { TestServices } from "@/dev/testing/test-services";

async function submitEmail() {
  fireEvent.changeText(await screen.findByLabelText("E-mail address"), EMAIL);
  await pressButton("Send code");
}

async function typeCode(code) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), code);
}

async function openAccount() {
  const app = await loadTestApp();
  await app.services.notifications.requestPermission();
  await signInAndSync(app);
  renderApp(app, "/account");
  await screen.findByText("Everything is synced");
  return app;
}

test("the sixth digit signs in and returns to the previous screen", async () => {
  renderApp(await loadTestApp(), "/account");
  await pressButton("Sign in");
  await submitEmail();

  await typeCode(FAKE_SIGN_IN_CODE);

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  expect(screen).toHavePathname("/account");
});

test("a wrong code shows an inline error", async () => {
  renderApp(await loadTestApp(), "/sign-in");
  await submitEmail();

  await typeCode("000000");

  expect(await screen.findByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
});

test("going back from the code returns to the typed address", async () => {
  renderApp(await loadTestApp(), "/sign-in");
  await submitEmail();
  await screen.findByLabelText("6-digit code");

  await pressButton("Back");

  expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("a new code is offered after the countdown", async () => {
  renderApp(await loadTestApp(), "/sign-in");
  await submitEmail();
  await screen.findByText("New code in 60 s");

  await advanceTime(60_000);

  expect(await screen.findByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
});

test.each([
  ["offline", "Needs connection"],
  ["timeout", "That took too long. Try again."],
  ["serverError", "The server failed. Try again."],
])("a code request that fails with %s says so and keeps the address", async (mode, message) => {
  const app = await loadTestApp();
  app.services.server.mode = mode;
  renderApp(app, "/sign-in");

  await submitEmail();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("a 401 opens sign-in and keeps the local data", async () => {
  const app = await openAccount();
  app.services.server.mode = "unauthorized";

  await act(() => saveFavourites(app, ["router"]));

  await waitFor(() => expect(screen).toHavePathname("/sign-in"));
  expect(listFavourites(app)).toEqual(["router"]);
});

test("signing out warns about changes that could not be sent", async () => {
  const app = await openAccount();
  app.services.server.mode = "offline";
  await act(() => saveFavourites(app, ["router", "enzyme"]));

  await pressButton("Sign out");

  expect(await screen.findByText(/^2 changes haven’t synced yet/)).toBeOnTheScreen();
});

test("a confirmed deletion leaves the user signed out", async () => {
  await openAccount();

  await pressButton("Delete account");
  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  expect(screen.getByText("You’re not signed in")).toBeOnTheScreen();
});

test("reconnecting pulls another device's changes", async () => {
  const app = await openAccount();
  await act(async () => onlineManager.setOnline(false));
  const otherDevice = await launchSignedInDevice({ server: app.services.server });
  await saveFavourites(otherDevice, ["router"]);
  await syncDevices(otherDevice);

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(listFavourites(app)).toEqual(["router"]));
});

test("the account's field order replaces the one chosen at a later first run", async () => {
  const app = await loadTestApp(new TestServices(), { hasCompletedFirstRun: false });
  const otherDevice = await launchSignedInDevice({ server: app.services.server });
  const fieldOrder = { name: "fieldOrder", value: ["law"] };
  await otherDevice.session.userData.preferences.edit(() => [fieldOrder]);
  await syncDevices(otherDevice);
  renderApp(app);
  await pressButton("Get started");
  fireEvent.press(await screen.findByRole("checkbox", { name: /Aerospace/ }));
  await pressButton("Start without downloading");
  await screen.findByRole("button", { name: "Menu" });

  await act(() => signInAndSync(app));

  expect(app.session.userData.preferences.get("fieldOrder")).toMatchObject(fieldOrder);
});

test("a content notification requests the catalogue again", async () => {
  const app = await loadTestApp();
  const { requests, accounts } = app.services.server;
  const listCatalogueRequests = () => requests.filter(({ route }) => route === "GET /packs");
  renderApp(app, "/");
  await waitFor(() => expect(listCatalogueRequests()).toHaveLength(1));

  await act(async () => accounts.sockets.at(-1).emitMessage({ type: "content" }));

  await waitFor(() => expect(listCatalogueRequests()).toHaveLength(2));
});

test("signing out cancels the account's reminders", async () => {
  const { session, services } = await openAccount();
  await act(() => session.userData.cards.edit(() => buildCards(1, { nextDue: "2020-01-01" })));
  await act(() => session.userData.plans.edit(() => [buildPlan()]));
  await advanceTime(5_000);
  expect(services.notifications.scheduled).not.toEqual([]);

  await act(() => session.signOut());
  await advanceTime(5_000);

  expect(services.notifications.scheduled).toEqual([]);
});

test("of two plans for one book, the chosen one stays", async () => {
  const { userData } = (await openAccount()).session;
  await act(() => userData.cards.edit(() => buildCards(3)));
  await act(() => userData.plans.edit(() => [buildPlan(), buildPlan({ id: "unstudied" })]));

  fireEvent.press(await screen.findByRole("radio", { name: /Learned 0/ }));
  await pressButton("Keep this plan");

  await waitFor(() =>
    expect(userData.plans.list()).toMatchObject([{ deleted: true }, { deleted: false }]),
  );
});
