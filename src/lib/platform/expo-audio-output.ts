import type { AudioOutput } from "./audio-output";

export function createExpoAudioOutput(): AudioOutput {
  return {};
}
