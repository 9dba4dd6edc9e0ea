import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildPickedFile } from "@/dev/fakes/fake-file-transfer";
import { buildFavourite } from "@/dev/fixtures/build-favourite";
import type { EntryFixture } from "@/dev/fixtures/dictionary-fixture";
import { NETWORKS } from "@/dev/fixtures/sample/networks";
import { buildWords } from "@/dev/fixtures/study-records";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestAppWithPacks, renderApp, type TestApp } from "@/dev/testing/render-app";
import type { Favourite } from "@/src/lib/user-data/records";

// Metro loads this source. Jest picks the CommonJS build, whose callbacks are not all worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

let app: TestApp;

beforeEach(async () => {
  app = await loadTestAppWithPacks(["it", "biochemistry", "general"]);
});

function storeFavourites(...favourites: Favourite[]) {
  return app.session.userData.favourites.edit(() => favourites);
}

function listFavourites() {
  return app.session.userData.favourites.list();
}

function listDeletedHeadwords() {
  return listFavourites()
    .filter(({ deleted }) => deleted)
    .map(({ headword }) => headword);
}

function listCardEntryIds() {
  return app.session.userData.cards.list().map(({ entryId }) => entryId);
}

async function installNetworksPack(contentVersion: number, entries: EntryFixture[]) {
  const { catalogue } = app.services.server;
  catalogue.fixtures = [{ ...NETWORKS, contentVersion, entries }];
  await app.packManager.downloadPacks(catalogue.listDictionaries());
}

async function submitSearch(text: string) {
  renderApp(app);
  const searchBox = await screen.findByRole("searchbox");
  fireEvent.changeText(searchBox, text);
  fireEvent(searchBox, "submitEditing");
}

describe("an entry", () => {
  test("saves the entry of the field in view", async () => {
    renderApp(app, "/entry?headword=cell");
    await pressButton("Biochemistry", "radio");
    await pressButton("Add to favourites");
    expect(listFavourites()).toMatchObject([{ entryId: "biochemistry:cell", sentence: null }]);
  });

  test("removes a favourite that was saved from another dictionary", async () => {
    renderApp(app, "/entry?headword=cell&fieldId=it");
    await pressButton("Add to favourites");
    await pressButton("Biochemistry", "radio");
    await pressButton("Remove from favourites");
    expect(listFavourites()).toMatchObject([{ headword: "cell", deleted: true }]);
  });

  test("adds the entry of the field in view to a plan", async () => {
    renderApp(app, "/entry?headword=cell&fieldId=biochemistry");
    await pressButton("Add to plan");
    await pressButton(/My words/);
    expect(listCardEntryIds()).toEqual(["biochemistry:cell"]);
  });

  test("offers to retry a failed save", async () => {
    renderApp(app, "/entry?headword=router");
    app.services.storage.writeError = new Error("Disk full");
    await pressButton("Add to favourites");
    app.services.storage.writeError = null;
    await pressButton("Retry");
    expect(listFavourites()).toMatchObject([{ headword: "router" }]);
  });
});

test("the lookup sheet saves the sentence in which the word was tapped", async () => {
  renderApp(app, "/entry?headword=bandwidth");
  await pressButton("latency", "link");
  await screen.findByRole("heading", { name: "latency" });
  await pressButton("Add to favourites");
  expect(listFavourites()).toMatchObject([
    { headword: "latency", sentence: "Video needs high bandwidth and low latency." },
  ]);
});

describe("a headword with a slash opens its entry", () => {
  async function expectEntryScreen() {
    expect(await screen.findByRole("heading", { name: "TCP/IP" })).toBeOnTheScreen();
    expect(screen).toHavePathname("/entry");
  }

  test("from Results", async () => {
    await submitSearch("TCP/IP");
    await pressButton(/传输控制协议/);
    await expectEntryScreen();
  });

  test("from the lookup sheet", async () => {
    await storeFavourites(buildFavourite("router", { sentence: "It speaks TCP/IP." }));
    renderApp(app, "/favourites");
    await pressButton("TCP", "link");
    await pressButton(/TCP\/IP/);
    await pressButton("Full entry");
    await expectEntryScreen();
  });

  test("from Favourites", async () => {
    await storeFavourites(buildFavourite("TCP/IP"));
    renderApp(app, "/favourites");
    await pressButton(/传输控制协议/);
    await expectEntryScreen();
  });
});

test("a favourite opens its entry after a pack update adds 100 entries before it", async () => {
  const earlierEntries = Array.from({ length: 100 }, (_, index) => ({
    headword: `access${index}`,
    glossZh: "接入",
  }));
  await storeFavourites(buildFavourite("router"));
  await installNetworksPack(2, [...earlierEntries, { headword: "router", glossZh: "路由器" }]);
  renderApp(app, "/favourites");
  await pressButton(/路由器/);
  expect(await screen.findByRole("heading", { name: "router" })).toBeOnTheScreen();
});

describe("after a pack update edits the gloss of a favourite", () => {
  beforeEach(async () => {
    await installNetworksPack(2, [{ headword: "cache", glossZh: "快取" }]);
    await storeFavourites(buildFavourite("cache"));
    await installNetworksPack(3, [{ headword: "cache", glossZh: "高速缓存" }]);
  });

  test("a search leads to it as a favourite", async () => {
    await submitSearch("cache");
    await pressButton(/高速缓存/);
    expect(await screen.findByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
  });

  test("the list has one row, with the new gloss", async () => {
    renderApp(app, "/favourites");
    expect(await screen.findByText("n. 高速缓存")).toBeOnTheScreen();
    expect(screen.getAllByText("cache")).toHaveLength(1);
  });
});

describe("the list", () => {
  test("keeps a favourite whose pack is missing, and offers the pack", async () => {
    await storeFavourites(
      buildFavourite("angle of attack", { entryId: "aviation:angle of attack" }),
    );
    renderApp(app, "/favourites");
    await screen.findByText("Its dictionary isn’t downloaded");
    await pressButton("Download");
    expect(await screen.findByText(/迎角/)).toBeOnTheScreen();
  });

  test("deletes only the swiped row of a sorted list", async () => {
    const favourites = buildWords(300).map(({ headword }, index) =>
      buildFavourite(headword, { createdAt: new Date(index).toISOString() }),
    );
    await storeFavourites(...favourites);
    renderApp(app, "/favourites");
    await pressButton("Sort");
    await pressButton("A to Z", "radio");
    const secondRow = await screen.findByText("word1");
    await act(async () => fireEvent(secondRow, "swipeableWillOpen"));
    expect(listDeletedHeadwords()).toEqual(["word1"]);
  });

  test("restores a deleted favourite on undo", async () => {
    await storeFavourites(buildFavourite("router"));
    renderApp(app, "/favourites");
    await pressButton("Options for router");
    await pressButton("Remove from favourites");
    await screen.findByText("No favourites yet");
    await pressButton("Undo");
    expect(await screen.findByText("router")).toBeOnTheScreen();
  });

  test("removes a saved sentence and keeps the word", async () => {
    await storeFavourites(buildFavourite("router", { sentence: "Our secret router." }));
    renderApp(app, "/favourites");
    await screen.findByText("Our secret router.");
    await pressButton("Options for router");
    await pressButton("Remove the saved sentence");
    expect(listFavourites()).toMatchObject([{ sentence: null, deleted: false }]);
  });

  test("sends the selected words into a plan", async () => {
    await storeFavourites(
      buildFavourite("latency"),
      buildFavourite("port"),
      buildFavourite("router"),
    );
    renderApp(app, "/favourites");
    await pressButton("Select");
    await pressButton("Select all");
    await pressButton(/port/, "checkbox");
    await pressButton("Add to plan");
    await pressButton(/My words/);
    expect(listCardEntryIds()).toEqual(["networks:latency", "networks:router"]);
  });

  test("exports through the share sheet", async () => {
    await storeFavourites(buildFavourite("bandwidth"));
    renderApp(app, "/favourites");
    await pressButton("More");
    await pressButton(/Export as CSV/);
    expect(app.services.fileTransfer.sharedFiles).toEqual([
      { name: "gewu-favourites.csv", text: expect.stringContaining("bandwidth,n. 带宽") },
    ]);
  });
});

describe("importing", () => {
  async function pickFile(bytes: Uint8Array) {
    app.services.fileTransfer.selection = buildPickedFile(bytes);
    await pressButton("Choose a file");
  }

  beforeEach(async () => {
    renderApp(app, "/favourites");
    await pressButton("Import a word list");
  });

  test("a file saves its known words and lists the unknown one", async () => {
    await pickFile(Buffer.from("router\t路由器\nxyzzy\t咒语\nlatency\t时延"));
    await pressButton("1 not found", "radio");
    expect(screen.getByText("xyzzy")).toBeOnTheScreen();

    await pressButton("Add to favourites");
    expect(await screen.findByText("2 words")).toBeOnTheScreen();
  });

  test("pasted text sends the checked words into a plan", async () => {
    await userEvent.paste(screen.getByLabelText("Word list"), "routers，latency");
    await pressButton("Preview");
    await pressButton(/latency/, "checkbox");
    await pressButton("Add to plan");
    await pressButton(/My words/);
    expect(listCardEntryIds()).toEqual(["networks:router"]);
  });

  test("a file that is not UTF-8 says how to save it", async () => {
    await pickFile(Buffer.from("c2b7d3c9c6f7", "hex"));
    expect(await screen.findByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test("too many rows names the limit", async () => {
    await pickFile(Buffer.from("a\n".repeat(20_001)));
    expect(await screen.findByText(/more than 20,000 rows/)).toBeOnTheScreen();
  });

  test("keeps typed text when the user leaves and returns", async () => {
    await userEvent.paste(screen.getByLabelText("Word list"), "router");
    await pressButton("Back");
    await pressButton("Import a word list");
    expect(await screen.findByDisplayValue("router")).toBeOnTheScreen();
  });
});
