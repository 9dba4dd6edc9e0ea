import { FakeServer } from "@/dev/fakeServer";
import { FakeAudioOutput } from "@/dev/fakes/fake-audio-output";
import { createApiClient } from "@/src/lib/api/api-client";
import type { Accent } from "@/src/lib/user-data/records";

import { CLIP_TIMEOUT_MS, playPronunciation } from "./play-pronunciation";

const SLOW_RESPONSE_MS = 3 * CLIP_TIMEOUT_MS;

function setUpPlayback() {
  const server = new FakeServer();
  const audioOutput = new FakeAudioOutput();
  const api = createApiClient({ baseUrl: "http://api.test", adapter: server.adapter }, () => "en");
  function playWord(accent: Accent, signal = new AbortController().signal) {
    return playPronunciation({ text: "router", accent }, { api, audioOutput, signal });
  }
  return { server, audioOutput, playWord };
}

function delayClips(server: FakeServer) {
  const body = Uint8Array.from(Buffer.from("late clip")).buffer;
  server.routes["/audio/{accent}"] = {
    get: () => new Promise((resolve) => setTimeout(() => resolve({ body }), SLOW_RESPONSE_MS)),
  };
}

beforeEach(() => jest.useFakeTimers());

test("each accent plays its own clip", async () => {
  const { audioOutput, playWord } = setUpPlayback();

  await playWord("uk");
  await playWord("us");

  expect(audioOutput.sounds).toMatchObject([{ content: "uk:router" }, { content: "us:router" }]);
});

test("a cached clip plays offline", async () => {
  const { server, audioOutput, playWord } = setUpPlayback();
  await playWord("uk");
  server.mode = "offline";

  await playWord("uk");

  expect(audioOutput.sounds).toMatchObject([{ content: "uk:router" }, { content: "uk:router" }]);
});

test.each(["offline", "serverError"] as const)(
  "in server mode %s the device speaks with a voice of each accent",
  async (mode) => {
    const { server, audioOutput, playWord } = setUpPlayback();
    server.mode = mode;

    await playWord("uk");
    await playWord("us");

    expect(audioOutput.sounds).toMatchObject([
      { content: "router", voiceIdentifier: "british" },
      { content: "router", voiceIdentifier: "american" },
    ]);
  },
);

test("the device speaks when the server is slow", async () => {
  const { server, audioOutput, playWord } = setUpPlayback();
  delayClips(server);

  await Promise.all([playWord("uk"), jest.advanceTimersByTimeAsync(CLIP_TIMEOUT_MS)]);

  expect(audioOutput.sounds).toMatchObject([{ voiceIdentifier: "british" }]);
});

test("a clip that arrives late is kept for the next playback", async () => {
  const { server, audioOutput, playWord } = setUpPlayback();
  delayClips(server);
  await Promise.all([playWord("uk"), jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS)]);

  await playWord("uk");

  expect(audioOutput.sounds).toMatchObject([{ content: "router" }, { content: "late clip" }]);
});

test("a corrupt clip is spoken once and then downloaded again", async () => {
  const { audioOutput, playWord } = setUpPlayback();
  await playWord("uk");
  audioOutput.clips.forEach((_, name) => audioOutput.clips.set(name, new Uint8Array()));

  await playWord("uk");
  await playWord("uk");

  expect(audioOutput.sounds.slice(1)).toMatchObject([
    { content: "router" },
    { content: "uk:router" },
  ]);
});

test.each(["normal", "offline"] as const)(
  "in server mode %s a playback aborted during its download stays silent",
  async (mode) => {
    const { server, audioOutput, playWord } = setUpPlayback();
    server.mode = mode;
    const controller = new AbortController();

    const playback = playWord("uk", controller.signal);
    controller.abort();
    await playback;

    expect(audioOutput.sounds).toEqual([]);
  },
);
