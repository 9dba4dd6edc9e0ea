import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { loadTestApp, renderApp } from "@/dev/testing/render-app";

const MESSAGE = "The second sense is wrong.";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///picked.png" }] }),
}));
jest.mock("@/src/lib/recognition/camera/photo", () => ({
  loadPhoto: async (uri) => ({ uri }),
  cropPhoto: async () => ({ uri: "file:///screenshot.jpg" }),
}));

async function sendMessage() {
  fireEvent.changeText(await screen.findByLabelText("Message"), MESSAGE);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

test("an answer of the FAQ opens offline", async () => {
  const app = await loadTestApp();
  app.services.server.mode = "offline";
  renderApp(app, "/help");

  fireEvent.press(await screen.findByRole("button", { name: "What works offline?" }));

  expect(await screen.findByText(/^Search, entries and study all work/)).toBeOnTheScreen();
});

test("a report on an entry is sent with its headword and screenshot", async () => {
  const app = await loadTestApp();
  renderApp(app, "/feedback?headword=TCP%2FIP");
  fireEvent.press(await screen.findByText("Add a screenshot"));
  await screen.findByText("Screenshot attached");

  await sendMessage();

  await screen.findByText("Thank you");
  expect(app.services.server.feedback.forms.map(Object.fromEntries)).toEqual([
    {
      category: "content",
      headword: "TCP/IP",
      text: MESSAGE,
      screenshot: "file:///screenshot.jpg",
    },
  ]);
});

test("leaving the form deletes the copies of the screenshot", async () => {
  const app = await loadTestApp();
  renderApp(app, "/feedback");
  fireEvent.press(await screen.findByText("Add a screenshot"));
  await screen.findByText("Screenshot attached");

  screen.unmount();

  const deletedUris = app.services.deleteTemporaryFile.mock.calls.flat();
  expect(deletedUris).toEqual(["file:///picked.png", "file:///screenshot.jpg"]);
});

test("the message cannot be edited while it is being sent", async () => {
  const app = await loadTestApp();
  app.services.server.routes["/feedback"] = { post: () => new Promise(() => {}) };
  renderApp(app, "/feedback");

  await sendMessage();

  await waitFor(() => expect(screen.getByLabelText("Message")).toHaveProp("readOnly", true));
});

test.each([
  ["offline", "Needs connection", MESSAGE],
  ["timeout", "That took too long. Try again.", MESSAGE],
  ["serverError", "The server failed. Try again.", MESSAGE],
  ["normal", "Thank you", ""],
])(
  "after sending in the %s mode shows %p, a restart has the draft %p",
  async (mode, outcome, expectedDraft) => {
    const app = await loadTestApp();
    app.services.server.mode = mode;
    renderApp(app, "/feedback");
    await sendMessage();
    await screen.findByText(outcome);

    screen.unmount();
    renderApp(await loadTestApp(app.services), "/feedback");

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(expectedDraft);
  },
);
