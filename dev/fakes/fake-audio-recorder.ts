import type { AudioRecorder, Recording } from "@/src/lib/platform/audio-recorder";
import type { Permission } from "@/src/lib/platform/permission";

export class FakeAudioRecorder implements AudioRecorder {
  permissionStatus: Permission["status"] = "granted";
  /** The user's answer to the system's prompt. */
  promptAnswer: Permission["status"] = "granted";
  decibels = -20;
  isRecording = false;
  recordingCount = 0;

  async getPermission(): Promise<Permission> {
    return { status: this.permissionStatus, canAskAgain: this.permissionStatus !== "denied" };
  }

  requestPermission(): Promise<Permission> {
    if (this.permissionStatus === "undetermined") this.permissionStatus = this.promptAnswer;
    return this.getPermission();
  }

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
