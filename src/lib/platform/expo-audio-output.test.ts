import { type AudioStatus, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import { createExpoAudioOutput } from "./expo-audio-output";

const mockPlayer = {
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

const VOICE = { identifier: "en-gb-x-gba-local", language: "en-GB", isEnhanced: true };
const audioOutput = createExpoAudioOutput();

function emitStatus(status: Partial<AudioStatus>) {
  const [, listener] = mockPlayer.addListener.mock.lastCall;
  listener(status);
}

function playClip(signal = new AbortController().signal) {
  return audioOutput.playClip("router.mp3", signal);
}

function speakText(signal = new AbortController().signal) {
  return audioOutput.speakText("router", VOICE, signal);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayer.play.mockImplementation(() => emitStatus({ didJustFinish: true }));
  jest.mocked(Speech.speak).mockImplementation((_, options) => options?.onDone?.());
});

test.each([
  ["a clip", playClip],
  ["device speech", speakText],
])("%s plays in silent mode", async (_, playSound) => {
  await playSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

test("device speech names its voice by identifier", async () => {
  await speakText();

  expect(Speech.speak).toHaveBeenCalledWith(
    "router",
    expect.objectContaining({ voice: VOICE.identifier }),
  );
});

test("a clip that cannot be decoded rejects", async () => {
  mockPlayer.play.mockImplementation(() => emitStatus({ error: "Source error" }));

  await expect(playClip()).rejects.toThrow("Source error");
});

test("aborting a clip releases its player", async () => {
  const controller = new AbortController();
  mockPlayer.play.mockImplementation(() => controller.abort());

  await playClip(controller.signal);

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test("aborting device speech stops it", async () => {
  const controller = new AbortController();
  jest.mocked(Speech.speak).mockImplementation(() => controller.abort());

  await speakText(controller.signal);

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
