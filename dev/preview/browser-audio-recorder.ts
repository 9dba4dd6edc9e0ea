import type { AudioRecorder } from "@/src/lib/platform/audio-recorder";

export function createBrowserAudioRecorder(): AudioRecorder {
  return {};
}
