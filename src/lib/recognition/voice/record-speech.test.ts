import { FakeAudioRecorder } from "@/dev/fakes/fake-audio-recorder";

import { recordSpeech } from "./record-speech";

beforeEach(() => jest.useFakeTimers());

async function holdButton(durationMs: number, recorder = new FakeAudioRecorder()) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const recording = recordSpeech(recorder, controller.signal, onProgress);
  await jest.advanceTimersByTimeAsync(durationMs);
  controller.abort();
  await jest.runAllTimersAsync();
  return { ...(await recording), lastProgress: onProgress.mock.lastCall[0] };
}

test("a press of 200 ms is too short", async () => {
  expect((await holdButton(200)).isTooShort).toBe(true);
});

test("the countdown shows the whole seconds that remain", async () => {
  expect((await holdButton(4_500)).lastProgress.remainingSeconds).toBe(11);
});

test.each([
  [-Infinity, 0],
  [-27.5, 0.5],
  [3, 1],
])("an input of %d dB has the level %d", async (decibels, expected) => {
  const recorder = new FakeAudioRecorder();
  recorder.decibels = decibels;

  expect((await holdButton(0, recorder)).lastProgress.levels).toEqual([expected]);
});

test("a release before the recorder has started frees the microphone", async () => {
  const recorder = new FakeAudioRecorder();

  await recordSpeech(recorder, AbortSignal.abort(), jest.fn());

  expect(recorder.isRecording).toBe(false);
});

test("recording stops by itself after 15 seconds", async () => {
  const recorder = new FakeAudioRecorder();
  void recordSpeech(recorder, new AbortController().signal, jest.fn());

  await jest.advanceTimersByTimeAsync(15_100);

  expect(recorder.isRecording).toBe(false);
});
