import { router } from "expo-router";
import { screen, waitFor } from "expo-router/testing-library";

import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, renderApp } from "@/dev/testing/render-app";
import { TestServices } from "@/dev/testing/test-services";

// The mock that Reanimated ships lacks this hook.
Object.assign(jest.requireMock("react-native-reanimated"), { useReducedMotion: () => false });

async function launchNewDevice(serverMode = "normal") {
  const app = await loadTestApp(new TestServices(), { hasCompletedFirstRun: false });
  app.services.server.mode = serverMode;
  renderApp(app);
  return app;
}

function waitForHome() {
  return screen.findByRole("button", { name: "Menu" });
}

test("the chosen fields are downloaded before the scientists and general English", async () => {
  const app = await launchNewDevice();
  await pressButton("Get started");
  await pressButton(/Aerospace/, "checkbox");

  await pressButton(/^Download .* and start$/);

  await waitFor(() =>
    expect([...app.packManager.store.state.getState().installed.keys()]).toEqual([
      "aviation",
      "scientists",
      "general",
    ]),
  );
});

test("Home replaces the first run while the downloads are still running", async () => {
  const app = await launchNewDevice();
  app.services.server.routes["/packs/{dictionary_id}"] = { get: () => new Promise(() => {}) };
  await pressButton("Get started");

  await pressButton(/^Download .* and start$/);

  await waitForHome();
  expect(router.canGoBack()).toBe(false);
});

test("the chosen fields lead the field order in the order of choosing", async () => {
  const app = await launchNewDevice();
  await pressButton("Get started");
  await pressButton(/Biochemistry/, "checkbox");
  await pressButton(/Aerospace/, "checkbox");

  await pressButton("Start without downloading");

  await waitForHome();
  const { preferences } = app.session.store.getState().userData;
  expect(preferences.get("fieldOrder").value).toEqual(["biochemistry", "aerospace"]);
});

test("an offline first run lists the fields after a retry", async () => {
  const app = await launchNewDevice("offline");
  await pressButton("Get started");
  await screen.findByText("Needs connection");
  app.services.server.mode = "normal";

  await pressButton("Retry");

  expect(await screen.findByRole("checkbox", { name: /Aerospace/ })).toBeOnTheScreen();
});

test("an offline first run can continue to Home", async () => {
  await launchNewDevice("offline");
  await pressButton("Get started");

  await pressButton("Start without downloading");

  expect(await waitForHome()).toBeOnTheScreen();
});

test("skipping the tour leads to the choice of fields", async () => {
  await launchNewDevice();
  await pressButton("Take a quick tour");

  await pressButton("Skip");

  expect(await screen.findByRole("checkbox", { name: /Aerospace/ })).toBeOnTheScreen();
});

test("going back from a link opened before the first run leads to the welcome", async () => {
  renderApp(await loadTestApp(new TestServices(), { hasCompletedFirstRun: false }), "/help");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Get started" })).toBeOnTheScreen();
});
