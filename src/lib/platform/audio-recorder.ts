import type { LocalFile } from "./append-file";
import type { PermissionSource } from "./permission";

export interface Recording {
  /** The current input level in dBFS, where 0 is the maximum. */
  getDecibels(): number;
  /** Releases the microphone and returns the audio file. Call it exactly once. */
  stop(): Promise<LocalFile>;
}

export interface AudioRecorder extends PermissionSource {
  startRecording(): Promise<Recording>;
}
