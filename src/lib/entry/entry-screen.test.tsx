import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { pressButton } from "@/dev/testing/press-button";
import {
  loadTestApp,
  loadTestAppWithPacks,
  renderApp,
  renderComponent,
  type TestApp,
} from "@/dev/testing/render-app";
import { ExampleBox } from "@/src/lib/lookup/example-box";
import { openEntry } from "@/src/lib/lookup/navigation";

async function renderEntry(app: TestApp, headword: string) {
  renderApp(app, `/entry?${new URLSearchParams({ headword })}`);
  await screen.findByRole("heading", { name: headword });
}

function listFieldHeadings() {
  const [, ...fieldHeadings] = screen.getAllByRole("heading");
  return fieldHeadings.map((heading) => heading.props.children);
}

test("fields follow the user's order", async () => {
  const app = await loadTestAppWithPacks();
  await app.session.userData.preferences.edit(() => [
    { name: "fieldOrder", value: ["biochemistry"] },
  ]);

  await renderEntry(app, "cell");

  expect(listFieldHeadings()).toEqual(["Biochemistry", "IT", "General English"]);
});

test("fields that are not installed follow the installed ones", async () => {
  await renderEntry(await loadTestAppWithPacks(["general"]), "cell");

  await screen.findByText("细胞");

  expect(listFieldHeadings()).toEqual(["General English", "IT", "Biochemistry"]);
});

test("installed senses do not wait for the server", async () => {
  const app = await loadTestAppWithPacks(["it"]);
  app.services.server.routes["/entries"] = { get: () => new Promise(() => {}) };

  await renderEntry(app, "cell");

  expect(screen.getByText("信元")).toBeOnTheScreen();
});

test("a field chip shows only that field", async () => {
  await renderEntry(await loadTestAppWithPacks(), "cell");

  fireEvent.press(screen.getByRole("radio", { name: "Biochemistry" }));

  expect(listFieldHeadings()).toEqual(["Biochemistry"]);
});

test("a collapsed sense shows its example when tapped", async () => {
  await renderEntry(await loadTestAppWithPacks(), "cell");
  expect(screen.queryByText("每个单元格存放一个值。")).toBeNull();

  await pressButton(/单元格/);

  expect(screen.getByText("每个单元格存放一个值。")).toBeOnTheScreen();
});

test("a row of Compare opens the entry on its field", async () => {
  await renderEntry(await loadTestAppWithPacks(), "port");

  await pressButton("Compare");
  await pressButton(/左舷/);

  expect(await screen.findByRole("radio", { name: "Aerospace" })).toBeChecked();
});

test("a row of Compare adds no screen to go back through", async () => {
  await renderEntry(await loadTestAppWithPacks(), "port");
  await pressButton("Compare");
  await pressButton(/左舷/);

  act(() => router.back());

  expect(screen).toHavePathname("/");
});

test("an example shows its own attribution", async () => {
  const example = { en: "A cell divides.", zh: "细胞分裂。", attribution: "Ada, CC BY 2.0" };

  renderComponent(
    await loadTestApp(),
    <ExampleBox example={example} entry={{ headword: "cell" }} />,
  );

  expect(await screen.findByText("Ada, CC BY 2.0")).toBeOnTheScreen();
});

test("the banner's progress includes the packs that have finished", async () => {
  const app = await loadTestApp();
  const route = app.services.server.routes["/packs/{dictionary_id}"];
  route.get = jest.fn(() => new Promise(() => {})).mockImplementationOnce(route.get);
  await renderEntry(app, "cell");

  await pressButton("Download");

  await waitFor(() => expect(app.packManager.store.state.getState().installed.size).toBe(1));
  expect(screen.getByRole("progressbar").props["aria-valuenow"]).toBeGreaterThan(0);
});

test("the banner counts only the packs that are downloading", async () => {
  const app = await loadTestApp();
  app.services.server.routes["/packs/{dictionary_id}"] = { get: () => new Promise(() => {}) };
  renderApp(app, "/entry?headword=cell&fieldId=biochemistry");
  await pressButton("Download");

  await pressButton("All", "radio");

  expect(await screen.findByText("Downloading 1 dictionary")).toBeOnTheScreen();
});

test("the banner names the cause of a failed download", async () => {
  const app = await loadTestApp();
  app.services.packStorage.freeBytes = 0;
  await renderEntry(app, "enzyme");

  await pressButton("Download");

  expect(await screen.findByText("Not enough storage. Free up 0.1 MB.")).toBeOnTheScreen();
});

test("the banner downloads the dictionaries that hold the word", async () => {
  const app = await loadTestApp();
  await renderEntry(app, "enzyme");

  await pressButton("Download");

  await waitFor(() => expect(app.packManager.store.getInstalledPack("biochemistry")).toBeDefined());
});

test.each([
  ["C++", "C++ 语言"],
  ["C#", "C# 语言"],
  ["C", "C 语言"],
  ["TCP/IP", "传输控制协议/网际协议"],
])("%s opens its own entry", async (headword, expectedGloss) => {
  await renderEntry(await loadTestAppWithPacks(), "graph");

  act(() => openEntry(headword));

  expect(await screen.findByText(expectedGloss)).toBeOnTheScreen();
});

test("am links to AM", async () => {
  await renderEntry(await loadTestAppWithPacks(), "am");

  await pressButton("See also AM");

  expect(await screen.findByText("调幅")).toBeOnTheScreen();
});

test("a suspected misspelling has a notice", async () => {
  await renderEntry(await loadTestAppWithPacks(), "protocal");

  expect(screen.getByText("This may be a misspelling")).toBeOnTheScreen();
});

test("an unknown headword offers Search", async () => {
  renderApp(await loadTestAppWithPacks(), "/entry?headword=blorp");

  expect(await screen.findByRole("button", { name: "Search similar words" })).toBeOnTheScreen();
});

test("a failed request can be retried", async () => {
  const app = await loadTestAppWithPacks(["general"]);
  app.services.server.mode = "serverError";
  renderApp(app, "/entry?headword=enzyme");
  await screen.findByText("Couldn’t load this");
  app.services.server.mode = "normal";

  await pressButton("Retry");

  expect(await screen.findByText("酶")).toBeOnTheScreen();
});

test("a second sound stops the first, and none plays without a tap", async () => {
  const app = await loadTestAppWithPacks();
  const { audioOutput } = app.services;
  audioOutput.playsUntilAborted = true;
  await renderEntry(app, "router");

  await pressButton("Play UK pronunciation");
  await pressButton("Read sentence in US accent");
  await screen.findByRole("button", { name: "Read sentence in US accent", busy: true });

  expect(audioOutput.sounds).toEqual([
    { content: "uk:router", isPlaying: false },
    { content: "us:The router forwards packets.", isPlaying: true },
  ]);
});

test("offline, an accent that the device lacks shows a hint", async () => {
  const app = await loadTestAppWithPacks();
  app.services.server.mode = "offline";
  app.services.audioOutput.voices = [];
  await renderEntry(app, "router");

  await pressButton("Play UK pronunciation");

  expect(await screen.findByText(/No British voice/)).toBeOnTheScreen();
});
