import type { AudioRecorder, Recording } from "@/src/lib/platform/audio-recorder";

import { FakePermission } from "./fake-permission";

export class FakeAudioRecorder extends FakePermission implements AudioRecorder {
  decibels = -20;
  isRecording = false;
  recordingCount = 0;

  async startRecording(): Promise<Recording> {
    this.isRecording = true;
    this.recordingCount += 1;
    const uri = `file:///recording-${this.recordingCount}.m4a`;
    return {
      getDecibels: () => this.decibels,
      stop: async () => {
        this.isRecording = false;
        return { uri, name: "speech.m4a", type: "audio/mp4" };
      },
    };
  }
}
