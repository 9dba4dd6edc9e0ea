import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { buildPlan } from "@/dev/fixtures/study-records";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, loadTestAppWithPacks, renderApp } from "@/dev/testing/render-app";

// The list cannot run on Reanimated's mock. e2e/packs.spec.ts covers dragging.
jest.mock("react-native-reorderable-list", () => ({
  ...jest.requireActual("react-native-reorderable-list"),
  __esModule: true,
  default: jest.requireActual("react-native").FlatList,
  useReorderableDrag: () => jest.fn(),
}));

function getUserData(app) {
  return app.session.store.getState().userData;
}

describe("Offline packs", () => {
  test("downloading a field installs all of its dictionaries", async () => {
    renderApp(await loadTestApp(), "/packs");

    await pressButton("Download IT");

    expect(await screen.findByText("2 dictionaries downloaded")).toBeOnTheScreen();
  });

  test("opening the screen finds a newly published version", async () => {
    const app = await loadTestAppWithPacks(["aerospace"]);
    const { catalogue } = app.services.server;
    catalogue.fixtures = catalogue.fixtures.map((fixture) => ({ ...fixture, contentVersion: 2 }));
    renderApp(app, "/packs");

    await pressButton("Update Aerospace");

    expect(await screen.findByLabelText("Aerospace is downloaded")).toBeOnTheScreen();
  });

  test("a full disk says how much space is needed", async () => {
    const app = await loadTestApp();
    app.services.packStorage.freeBytes = 0;
    renderApp(app, "/packs");

    await pressButton("Download Aerospace");

    expect(await screen.findByText("Not enough storage. Free up 0.1 MB.")).toBeOnTheScreen();
  });

  test("the list opens offline after a restart", async () => {
    const { services } = await loadTestAppWithPacks(["aerospace"]);
    services.server.mode = "offline";

    renderApp(await loadTestApp(services), "/packs");

    expect(await screen.findByLabelText("Aerospace is downloaded")).toBeOnTheScreen();
  });

  test("a pack that the server has withdrawn can be removed", async () => {
    const app = await loadTestAppWithPacks(["aerospace"]);
    const { catalogue } = app.services.server;
    catalogue.fixtures = catalogue.fixtures.filter(({ id }) => id !== "aviation");
    renderApp(app, "/packs");

    await pressButton("Remove Aviation");
    await pressButton("Remove");

    await screen.findByText("Nothing downloaded yet");
    await waitFor(() => expect(app.services.packStorage.files.size).toBe(0));
  });

  test("removing a field warns of the plan that needs it", async () => {
    const app = await loadTestAppWithPacks(["it"]);
    await getUserData(app).plans.edit(() => [buildPlan({ bookId: "networks" })]);
    renderApp(app, "/packs/it");

    await pressButton("Remove IT");

    expect(await screen.findByText(/^Your plan “Network Terms” needs it/)).toBeOnTheScreen();
  });

  test("a dictionary lists its sources with their licences", async () => {
    renderApp(await loadTestApp(), "/packs/aerospace");

    await pressButton(/Sources and licences/);

    expect(screen.getByText(/Project licence/)).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("choosing an accent saves it", async () => {
    const app = await loadTestApp();
    renderApp(app, "/settings");

    await pressButton(/Default accent/);
    await pressButton("UK", "radio");

    await waitFor(() =>
      expect(getUserData(app).preferences.get("defaultAccent")?.value).toBe("uk"),
    );
  });

  test("the chosen theme applies to the system's own views", async () => {
    const app = await loadTestApp();
    renderApp(app, "/settings");

    await pressButton(/Theme/);
    await pressButton("Dark", "radio");

    await waitFor(() => expect(app.services.setColorScheme).toHaveBeenLastCalledWith("dark"));
  });

  test("choosing a language translates the screen at once", async () => {
    renderApp(await loadTestApp(), "/settings");

    await pressButton(/Language/);
    await pressButton("简体中文", "radio");

    expect(await screen.findByText("默认发音")).toBeOnTheScreen();
  });

  test("a screen reader action moves a field", async () => {
    const app = await loadTestApp();
    renderApp(app, "/settings/field-order");

    fireEvent(await screen.findByLabelText("Aerospace, 2 of 5"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    await screen.findByLabelText("Aerospace, 1 of 5");
    expect(getUserData(app).preferences.get("fieldOrder").value.slice(0, 2)).toEqual([
      "aerospace",
      "it",
    ]);
  });

  test("the credits list a source once, however many dictionaries use it", async () => {
    renderApp(await loadTestApp(), "/settings/credits");

    expect(await screen.findAllByText("Gewu glossary")).toHaveLength(1);
  });

  test("an open-source package shows its licence text", async () => {
    renderApp(await loadTestApp(), "/settings/licences");

    const [firstMitPackage] = await screen.findAllByText(/· MIT$/);
    fireEvent.press(firstMitPackage);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
