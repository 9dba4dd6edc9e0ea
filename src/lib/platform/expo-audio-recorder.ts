import type { AudioRecorder } from "./audio-recorder";

export function createExpoAudioRecorder(): AudioRecorder {
  return {};
}
