import { v5 as buildUuid } from "uuid";

import type { ApiClient } from "@/src/lib/api/api-client";
import { logError } from "@/src/lib/log/log";
import type { AudioOutput } from "@/src/lib/platform/audio-output";
import type { Accent } from "@/src/lib/user-data/records";

import { selectVoice } from "./select-voice";

/** After this wait the device speaks instead. The download continues, for the next playback. */
export const CLIP_TIMEOUT_MS = 1_500;

export interface Pronunciation {
  text: string;
  accent: Accent;
}

interface PlaybackContext {
  api: ApiClient;
  audioOutput: AudioOutput;
  signal: AbortSignal;
}

/**
 * Plays the cached clip, or else the downloaded clip, or else device speech. Resolves when the
 * sound ends or is aborted, and rejects if the device cannot speak in the accent either.
 */
export async function playPronunciation(
  pronunciation: Pronunciation,
  context: PlaybackContext,
): Promise<void> {
  try {
    await playServerClip(pronunciation, context);
  } catch (error) {
    logError("play clip", error);
    await playDeviceSpeech(pronunciation, context);
  }
}

async function playServerClip(
  { text, accent }: Pronunciation,
  { api, audioOutput, signal }: PlaybackContext,
): Promise<void> {
  const clipName = `${accent}-${buildUuid(text, buildUuid.URL)}.mp3`;
  if (!(await audioOutput.hasClip(clipName))) {
    const download = api
      .get<ArrayBuffer>(`/audio/${accent}`, { params: { text }, responseType: "arraybuffer" })
      .then(({ data }) => audioOutput.saveClip(clipName, new Uint8Array(data)));
    await waitWithTimeout(download, CLIP_TIMEOUT_MS);
  }
  if (signal.aborted) return;

  try {
    await audioOutput.playClip(clipName, signal);
  } catch (error) {
    // The next playback downloads a corrupt clip again.
    await audioOutput.deleteClip(clipName);
    throw error;
  }
}

async function playDeviceSpeech(
  { text, accent }: Pronunciation,
  { audioOutput, signal }: PlaybackContext,
): Promise<void> {
  const voice = selectVoice(await audioOutput.listVoices(), accent);
  if (signal.aborted) return;
  if (!voice) throw new Error(`No device voice has accent "${accent}"`);
  await audioOutput.speakText(text, voice, signal);
}

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
