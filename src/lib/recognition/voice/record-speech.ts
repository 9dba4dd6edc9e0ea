import type { LocalFile } from "@/src/lib/platform/append-file";
import type { AudioRecorder } from "@/src/lib/platform/audio-recorder";

import { clamp } from "../geometry";

export const MAX_DURATION_SECONDS = 15;
const MIN_DURATION_SECONDS = 0.4;
const SAMPLE_INTERVAL_MS = 80;
const NOISE_FLOOR_DECIBELS = -55;

export interface RecordingProgress {
  remainingSeconds: number;
  /** The input levels so far, each from 0 to 1. */
  levels: number[];
}

export interface RecordedSpeech {
  audio: LocalFile;
  isTooShort: boolean;
}

/** Records until `stopSignal` aborts or MAX_DURATION_SECONDS have passed. */
export async function recordSpeech(
  recorder: AudioRecorder,
  stopSignal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<RecordedSpeech> {
  const recording = await recorder.startRecording();
  const startTime = Date.now();
  let elapsedSeconds = 0;
  let levels: number[] = [];
  while (!stopSignal.aborted && elapsedSeconds < MAX_DURATION_SECONDS) {
    levels = [...levels, clamp(1 - recording.getDecibels() / NOISE_FLOOR_DECIBELS, 0, 1)];
    onProgress({ remainingSeconds: Math.ceil(MAX_DURATION_SECONDS - elapsedSeconds), levels });
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
    elapsedSeconds = (Date.now() - startTime) / 1_000;
  }
  return { audio: await recording.stop(), isTooShort: elapsedSeconds < MIN_DURATION_SECONDS };
}
