import { act, fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "@/dev/testing/press-button";
import {
  loadTestApp,
  loadTestAppWithPacks,
  renderApp,
  type TestApp,
} from "@/dev/testing/render-app";
import type { LookupHint } from "@/src/lib/lookup/lookup-request";
import { openLookupSheet } from "@/src/lib/lookup/navigation";

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

async function renderBaseScreen(app: TestApp) {
  renderApp(app, "/entry?headword=graph");
  await findHeading("graph");
}

function tapWord(text: string, word: string, hint?: LookupHint) {
  act(() => openLookupSheet(text, text.indexOf(word), hint));
}

test.each([
  ["router’s", "the router’s table", "router"],
  ["latency", "low latency—and cost", "latency"],
  [".NET", "Use .NET, i.e. the runtime.", ".NET"],
  ["i.e.", "Use .NET, i.e. the runtime.", "i.e."],
  ["runtime", "Use .NET, i.e. the runtime.", "runtime"],
  ["use", "100% use a port", "use"],
  ["use", "For %20%20 use a port", "use"],
])("a tap on %s in “%s” opens %s", async (word, text, expectedHeadword) => {
  await renderBaseScreen(await loadTestAppWithPacks());

  tapWord(text, word);

  expect(await findHeading(expectedHeadword)).toBeOnTheScreen();
});

test.each([
  ["packets", "packet"],
  ["matrices", "matrix"],
  ["indices", "index"],
])("a tap on %s opens %s and names the tapped form", async (word, expectedHeadword) => {
  await renderBaseScreen(await loadTestAppWithPacks());

  tapWord(`Count the ${word}.`, word);

  expect(await findHeading(expectedHeadword)).toBeOnTheScreen();
  expect(await screen.findByText(`“${word}” in the text`)).toBeOnTheScreen();
});

test("without any pack, a tap is resolved by the server", async () => {
  await renderBaseScreen(await loadTestApp());

  tapWord("It drops packets.", "packets");

  expect(await screen.findByText("分组；数据包")).toBeOnTheScreen();
});

test("watt opens the unit and links the person", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());
  tapWord("one watt", "watt");
  await screen.findByText(/功率单位/);

  await pressButton("See also Watt");

  expect(await screen.findByText(/英国发明家/)).toBeOnTheScreen();
});

test("the phrase around the tapped word is offered", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());
  tapWord("a high angle of attack", "attack");

  await pressButton("Phrase angle of attack");

  expect(await screen.findByText("迎角；攻角")).toBeOnTheScreen();
});

test.each(["normal", "offline"] as const)(
  "a word without an entry opens the phrase around it when the server is %s",
  async (serverMode) => {
    const app = await loadTestAppWithPacks(["it", "general"]);
    await renderBaseScreen(app);
    app.services.server.mode = serverMode;

    tapWord("over TCP/IP links", "TCP");

    expect(await screen.findByText("传输控制协议/网际协议")).toBeOnTheScreen();
  },
);

test("an entry id opens that entry instead of the tapped word", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());

  tapWord("a high angle of attack", "angle", { entryId: "aviation:angle of attack" });

  expect(await screen.findByText("迎角；攻角")).toBeOnTheScreen();
});

test("Android's back button returns from a word tapped inside the sheet", async () => {
  const app = await loadTestAppWithPacks();
  await renderBaseScreen(app);
  tapWord("a router", "router");
  fireEvent.press(await screen.findByRole("link", { name: "packets" }));
  await screen.findByText("分组；数据包");

  act(() => app.services.backHandler.pressBack());

  expect(await screen.findByText("路由器")).toBeOnTheScreen();
});

test("a double tap opens one sheet", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());
  tapWord("a router", "router");
  tapWord("a router", "router");
  await screen.findByText("路由器");

  await pressButton("Close");

  expect(screen).toHavePathname("/entry");
});

test("going back from the full entry skips the sheet", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());
  tapWord("a router", "router");
  await pressButton("Full entry");
  await screen.findByText("路由器转发数据包。");

  await pressButton("Back");

  expect(screen).toHavePathnameWithParams("/entry?headword=graph");
});

test("Android's back button closes the sheet on its first word", async () => {
  const app = await loadTestAppWithPacks();
  await renderBaseScreen(app);
  tapWord("a router", "router");
  await screen.findByText("路由器");

  act(() => app.services.backHandler.pressBack());

  expect(screen).toHavePathname("/entry");
});

test("the full entry opens on the field of the text", async () => {
  await renderBaseScreen(await loadTestAppWithPacks());
  tapWord("a cell divides", "cell", { fieldId: "biochemistry" });

  await pressButton("Full entry");

  expect(await screen.findByRole("radio", { name: "Biochemistry" })).toBeChecked();
});
