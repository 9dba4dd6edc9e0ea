import { onlineManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { buildEntry } from "@/dev/fixtures/build-entry";
import { FIXED_TARGET_ZH } from "@/dev/fixtures/translations";
import { advanceTime } from "@/dev/testing/advance-time";
import {
  loadTestApp,
  loadTestAppWithPacks,
  renderApp,
  type TestApp,
} from "@/dev/testing/render-app";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";

import { SEARCH_DEBOUNCE_MS } from "./use-search-input";

async function renderHome(loadedApp?: TestApp) {
  const app = loadedApp ?? (await loadTestAppWithPacks());
  renderApp(app);
  await screen.findByRole("checkbox", { name: "IT" });
  return app;
}

function disableNetwork() {
  return act(async () => onlineManager.setOnline(false));
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
}

function submitSearch(text: string) {
  typeText(text);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
}

function findButtons(name: string | RegExp) {
  return screen.findAllByRole("button", { name });
}

async function pressText(text: string) {
  fireEvent.press((await screen.findAllByText(text))[0]);
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

function buildServerRow(headword: string) {
  return { ...summarizeEntry(buildEntry({ headword })), fieldId: "general" };
}

function spyOnPackReads(app: TestApp, dictionaryId: string) {
  return jest.spyOn(
    app.packManager.store.getInstalledPack(dictionaryId).pack.database,
    "selectRows",
  );
}

describe("the search box", () => {
  test("searches only after a pause in typing", async () => {
    const readPack = spyOnPackReads(await renderHome(), "networks");

    typeText("late");
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    typeText("latency");
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    expect(readPack).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(await findButtons(/时延/)).toHaveLength(1);
  });

  test("skips the pause on the search key", async () => {
    const readPack = spyOnPackReads(await renderHome(), "networks");

    submitSearch("latency");
    await advanceTime(0);

    expect(readPack).toHaveBeenCalled();
  });

  test("keeps the text as typed", async () => {
    await renderHome();

    submitSearch(" Ｌatency ");
    await findButtons(/时延/);

    expect(screen.getByRole("searchbox")).toHaveDisplayValue(" Ｌatency ");
  });

  test("keeps the old rows during a slow search and discards its stale result", async () => {
    const app = await renderHome();
    submitSearch("latency");
    await findButtons(/时延/);
    let finishRead;
    spyOnPackReads(app, "networks").mockReturnValueOnce(
      new Promise((resolve) => (finishRead = resolve)),
    );

    submitSearch("enzyme");
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(screen.getByText(/时延/)).toBeOnTheScreen();

    submitSearch("fuselage");
    await findButtons(/机身/);
    finishRead([]);
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(screen.queryByText("enzyme")).toBeNull();
  });

  test("receives text from another screen", async () => {
    await renderHome();

    act(() => sendTextTo("search", "latency"));

    expect(await findButtons(/时延/)).toHaveLength(1);
  });

  test("is cleared by Android's back button", async () => {
    const app = await renderHome();
    submitSearch("latency");
    await findButtons(/时延/);

    await act(async () => app.services.backHandler.pressBack());

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
  });
});

describe("local results", () => {
  test.each([
    ["ﬁlter", "filter"],
    ["buﬀer", "buffer"],
    ["Moore’s law", "Moore's law"],
    ["matrices", "matrix"],
    ["AM", "am"],
    ["A*", "A*"],
    ["netw？rk", "network"],
    ["net＊rk", "network"],
    ["帶寬", "bandwidth"],
    ["𬭊", "dubnium"],
    ["z*", "Type at least 2 letters"],
    ["%_['😀", "No match"],
  ])("%s shows %s and no suggestion", async (query, expected) => {
    await renderHome();
    await disableNetwork();

    submitSearch(query);

    expect(await screen.findAllByText(expected)).not.toHaveLength(0);
    expect(screen.queryByText("Did you mean")).toBeNull();
  });

  test.each(["C", "C#", "C++"])("%s opens its own entry", async (headword) => {
    await renderHome();

    submitSearch(headword);
    await pressText(headword);

    expect(await screen.findByRole("heading", { name: headword })).toBeOnTheScreen();
  });

  test("Show all lists the rest of a dictionary", async () => {
    await renderHome();
    submitSearch("netw");

    await pressText("Show all 6");

    expect(await screen.findByText("network security")).toBeOnTheScreen();
  });

  test("a wildcard with over 200 matches asks for more letters", async () => {
    const app = await loadTestApp();
    const letters = [..."abcdefghijklmnop"];
    const headwords = letters.flatMap((first) => letters.map((second) => `${first}${second}tion`));
    const entries = headwords.map((headword) => ({ headword, glossZh: "释义" }));
    app.services.server.catalogue.fixtures = [{ id: "networks", fieldId: "it", entries }];
    await app.packManager.downloadPacks(app.services.server.catalogue.listDictionaries());
    await renderHome(app);

    submitSearch("*tion");

    expect(await screen.findByText("Showing the 200 most common matches")).toBeOnTheScreen();
  });

  test.each([
    ["an unmatched phrase", "graph-based"],
    ["a query over 200 characters", "a".repeat(201)],
  ])("%s offers Translate", async (_, query) => {
    await renderHome();
    submitSearch(query);

    await pressText("Translate it");

    expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
    expect(screen).toHavePathname("/translate");
  });

  test("a match outside the selected fields is one tap away", async () => {
    await renderHome();
    await pressText("Aerospace");
    await pressText("Biochemistry");
    await waitFor(() => expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2));
    submitSearch("latency");

    await pressText("Show");

    expect(await findButtons(/时延/)).toHaveLength(1);
  });

  test("without a pack, downloads are offered", async () => {
    await renderHome(await loadTestApp());
    await disableNetwork();

    submitSearch("latency");

    expect(await findButtons("Get dictionaries")).toHaveLength(1);
  });
});

describe("online results", () => {
  test("include the server's suggestions", async () => {
    const app = await renderHome();
    app.services.server.suggestions.words = [{ ...buildServerRow("protocell"), text: "protocell" }];

    submitSearch("protocal");

    expect(await screen.findByText("protocell")).toBeOnTheScreen();
  });

  test.each([
    { isTouched: false, expected: ["delay", "latency"] },
    { isTouched: true, expected: ["latency", "delay"] },
  ])("are re-ranked as $expected if isTouched is $isTouched", async ({ isTouched, expected }) => {
    const app = await renderHome();
    let sendReply;
    const reply = new Promise((resolve) => (sendReply = resolve));
    app.services.server.routes["/rerank"] = { post: () => reply };
    submitSearch("时延");
    const row = await screen.findByText("latency");

    if (isTouched) fireEvent(row, "touchStart");
    sendReply({ body: { candidates: [{ ...buildServerRow("delay"), matchKind: "whole" }] } });
    await screen.findByText("delay");

    expect(listTexts(/^(delay|latency)$/)).toEqual(expected);
  });

  test("stay in local order if re-ranking fails", async () => {
    const app = await renderHome();
    app.services.server.mode = "serverError";

    submitSearch("带宽");
    await screen.findByText("bandwidth");
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(listTexts(/bandwidth/)).toEqual([
      "bandwidth",
      "bandwidth allocation",
      "effective bandwidth",
    ]);
  });

  test("offer the pack of a dictionary that is not installed", async () => {
    await renderHome(await loadTestAppWithPacks(["it"]));
    submitSearch("fuselage");
    await screen.findByText("Online");

    await pressText("Download");

    expect(await screen.findByText("1 match")).toBeOnTheScreen();
  });

  test("name an unselected field that has a match but no pack", async () => {
    await renderHome(await loadTestAppWithPacks(["it"]));
    await pressText("IT");

    submitSearch("fuselage");

    expect(await screen.findByText("Other fields have a match")).toBeOnTheScreen();
  });

  test("offer a new download of a corrupt pack", async () => {
    spyOnPackReads(await renderHome(), "networks").mockRejectedValue(new Error("malformed"));
    submitSearch("latency");

    await pressText("Download again");

    expect(await findButtons(/时延/)).toHaveLength(1);
  });
});

describe("Home", () => {
  async function openResultAndReturn(query: string, headword: string) {
    submitSearch(query);
    await pressText(headword);
    await screen.findByRole("heading", { name: headword });
    act(() => router.back());
    fireEvent.press(screen.getByRole("button", { name: "Clear search" }));
    await screen.findByText("Recent searches");
  }

  test("lists an opened result as a recent search", async () => {
    await renderHome();

    await openResultAndReturn("laten", "latency");

    expect(screen.getByRole("button", { name: "latency" })).toBeOnTheScreen();
  });

  test("clears the recent searches", async () => {
    await renderHome();
    await openResultAndReturn("latency", "latency");

    fireEvent.press(screen.getByRole("button", { name: "Clear recent searches" }));

    await waitFor(() => expect(screen.queryByText("latency")).toBeNull());
  });

  test("shows the progress of downloads", async () => {
    const app = await loadTestApp();
    app.services.server.routes["/packs/{dictionary_id}"] = { get: () => new Promise(() => {}) };
    void app.packManager.downloadPacks(app.services.server.catalogue.listDictionaries());

    await renderHome(app);

    expect(
      screen.getByRole("progressbar", { name: "Downloading your dictionaries" }),
    ).toBeOnTheScreen();
  });
});
