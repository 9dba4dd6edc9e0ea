import type { AudioOutput } from "@/src/lib/platform/audio-output";

export function createBrowserAudioOutput(): AudioOutput {
  return {};
}
