import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { FIXED_TARGET_ZH } from "@/dev/fixtures/translations";
import { advanceTime } from "@/dev/testing/advance-time";
import { mockAppState } from "@/dev/testing/app-state";
import { pressButton } from "@/dev/testing/press-button";
import { loadTestApp, renderApp, renderComponent } from "@/dev/testing/render-app";

import { InputButtons } from "./input-buttons";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///page.jpg" }] }),
}));
jest.mock("./camera/photo", () => ({
  loadPhoto: async (uri) => ({ uri, width: 280, height: 20 }),
  cropPhoto: async (photo) => ({ ...photo, uri: "file:///crop.jpg" }),
}));

async function openScreen(path: string) {
  const app = await loadTestApp();
  renderApp(app);
  act(() => router.navigate(path));
  await advanceTime(100);
  return app.services;
}

async function recognizeLibraryPhoto() {
  await pressButton("Choose from library");
  await pressButton("Recognise");
}

async function holdMicrophone(durationMs = 600) {
  fireEvent(screen.getByRole("button", { name: "Record" }), "pressIn");
  await advanceTime(durationMs);
  fireEvent(screen.getByRole("button", { name: "Stop and search" }), "pressOut");
  await advanceTime(100);
}

function drawStroke(x: number) {
  const { props } = screen.getByLabelText("Writing area");
  act(() => {
    props.onResponderGrant({
      nativeEvent: { pageX: x + 12, pageY: 110, locationX: x, locationY: 10 },
    });
    props.onResponderMove({ nativeEvent: { pageX: x + 12, pageY: 190 } });
    props.onResponderRelease();
  });
}

describe("camera", () => {
  test("a refused camera permission offers the library and the system settings", async () => {
    const app = await loadTestApp();
    app.services.cameraPermission.permissionStatus = "denied";

    renderApp(app, "/camera");

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose from library" })).toBeOnTheScreen();
  });

  test("leaving the screen deletes the copy of the photo and its crop", async () => {
    const { deleteTemporaryFile } = await openScreen("/camera");
    await recognizeLibraryPhoto();
    await screen.findByRole("link", { name: "router" });

    await pressButton("Back");

    expect(deleteTemporaryFile.mock.calls.flat().sort()).toEqual([
      "file:///crop.jpg",
      "file:///page.jpg",
    ]);
  });

  test("a photo is kept for a retry after a timeout", async () => {
    const { server } = await openScreen("/camera");
    server.mode = "timeout";
    await recognizeLibraryPhoto();
    await screen.findByText("That took too long. Try again.");

    server.mode = "normal";
    await pressButton("Retry");

    expect(await screen.findByRole("link", { name: "router" })).toBeOnTheScreen();
  });

  test("a blank photo gets a hint", async () => {
    const { server } = await openScreen("/camera");
    server.recognition.imageText = "";

    await recognizeLibraryPhoto();

    expect(await screen.findByText("No text found")).toBeOnTheScreen();
  });

  test("the whole text can be sent to Translate", async () => {
    await openScreen("/camera");
    await recognizeLibraryPhoto();

    await pressButton("Translate all");

    expect(await screen.findByText(FIXED_TARGET_ZH)).toBeOnTheScreen();
  });
});

describe("voice", () => {
  test("the transcript fills the search box", async () => {
    await openScreen("/voice");

    await holdMicrophone();

    expect(await screen.findByDisplayValue("router")).toBeOnTheScreen();
  });

  test("after a launch by link, the transcript leaves no screen to go back to", async () => {
    renderApp(await loadTestApp(), "/voice");
    await advanceTime(100);

    await holdMicrophone();

    await screen.findByDisplayValue("router");
    expect(router.canGoBack()).toBe(false);
  });

  test("a recognized recording is deleted", async () => {
    const { deleteTemporaryFile } = await openScreen("/voice");

    await holdMicrophone();

    await screen.findByDisplayValue("router");
    expect(deleteTemporaryFile).toHaveBeenCalledWith("file:///recording-1.m4a");
  });

  test("an alternative replaces the transcript", async () => {
    await openScreen("/voice");
    await holdMicrophone();

    await pressButton("Alternatives");
    await pressButton("rudder");

    expect(await screen.findByDisplayValue("rudder")).toBeOnTheScreen();
  });

  test("a screen reader records between two double taps", async () => {
    await openScreen("/voice");

    fireEvent(screen.getByRole("button", { name: "Record" }), "accessibilityAction");
    await advanceTime(600);
    fireEvent(screen.getByRole("button", { name: "Stop and search" }), "accessibilityAction");

    expect(await screen.findByDisplayValue("router")).toBeOnTheScreen();
  });

  test("too short a press gets a hint", async () => {
    await openScreen("/voice");

    await holdMicrophone(100);

    expect(screen.getByText("That was too short")).toBeOnTheScreen();
  });

  test("silence gets a hint", async () => {
    const { server } = await openScreen("/voice");
    server.recognition.speech = { transcript: "", alternatives: [] };

    await holdMicrophone();

    expect(await screen.findByText("Didn’t hear anything")).toBeOnTheScreen();
  });

  test("a recording made offline is kept for a retry", async () => {
    const { server, audioRecorder } = await openScreen("/voice");
    server.mode = "offline";
    await holdMicrophone();
    await screen.findByText("Needs connection");

    server.mode = "normal";
    await pressButton("Send again");

    await screen.findByDisplayValue("router");
    expect(audioRecorder.recordingCount).toBe(1);
  });

  test("the permission is checked again on return to the foreground", async () => {
    const setAppState = mockAppState();
    const { audioRecorder } = await openScreen("/voice");

    await setAppState("background");
    audioRecorder.permissionStatus = "denied";
    await setAppState("active");

    expect(await screen.findByRole("button", { name: "Record", disabled: true })).toBeOnTheScreen();
  });

  test("after a refusal the search box's button only shows a hint", async () => {
    const app = await loadTestApp();
    app.services.audioRecorder.permissionStatus = "denied";
    renderComponent(app, <InputButtons />);

    await pressButton("Search by voice (disabled)");

    expect(screen.getByText("Allow the microphone to search by voice.")).toBeOnTheScreen();
  });
});

describe("handwriting", () => {
  test("an undone stroke is not sent", async () => {
    const { server } = await openScreen("/handwriting");
    drawStroke(20);
    drawStroke(60);

    await pressButton("Undo");
    await pressButton("Recognise");

    await screen.findByRole("button", { name: "cell" });
    expect(server.requests.at(-1).body).toEqual({
      strokes: [
        [
          { x: 20, y: 10 },
          { x: 20, y: 90 },
        ],
      ],
    });
  });

  test("an empty canvas gets a hint", async () => {
    await openScreen("/handwriting");

    await pressButton("Recognise");

    expect(await screen.findByText("Write a word above first")).toBeOnTheScreen();
  });

  test("writing made offline is kept for a retry", async () => {
    const { server } = await openScreen("/handwriting");
    server.mode = "offline";
    drawStroke(20);
    await pressButton("Recognise");
    await screen.findByText("Needs connection");

    server.mode = "normal";
    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: "cell" })).toBeOnTheScreen();
  });
});
