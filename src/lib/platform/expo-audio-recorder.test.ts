import { setAudioModeAsync } from "expo-audio";

import { createExpoAudioRecorder } from "./expo-audio-recorder";

const mockRecorder = {
  uri: "file:///recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
}));

async function recordAudio() {
  const recording = await createExpoAudioRecorder().startRecording();
  return recording.stop();
}

function listRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

beforeEach(() => jest.clearAllMocks());

test("stopping returns the M4A file", async () => {
  expect(await recordAudio()).toMatchObject({ uri: "file:///recording.m4a", type: "audio/mp4" });
});

test("the audio mode is reset after recording", async () => {
  await recordAudio();

  expect(listRecordingModes()).toEqual([true, false]);
});

test.each(["prepareToRecordAsync", "stop"])(
  "the audio mode is reset when %s fails",
  async (method) => {
    mockRecorder[method].mockRejectedValueOnce(new Error("Microphone is busy"));

    await expect(recordAudio()).rejects.toThrow("Microphone is busy");

    expect(listRecordingModes()).toEqual([true, false]);
  },
);
