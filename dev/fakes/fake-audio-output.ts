import type { AudioOutput, DeviceVoice } from "@/src/lib/platform/audio-output";

export interface FakeSound {
  /** A clip's bytes as text, or the spoken text. */
  content: string;
  /** Set for device speech. */
  voiceIdentifier?: string;
  isPlaying: boolean;
}

/** Records what the app plays. */
export class FakeAudioOutput implements AudioOutput {
  readonly clips = new Map<string, Uint8Array>();
  readonly sounds: FakeSound[] = [];
  voices: DeviceVoice[] = [
    { identifier: "chinese", language: "zh-CN", isEnhanced: true },
    { identifier: "british", language: "en-GB", isEnhanced: false },
    { identifier: "american", language: "en-US", isEnhanced: false },
  ];
  /** By default each sound ends at once. */
  playsUntilAborted = false;

  async hasClip(name: string): Promise<boolean> {
    return this.clips.has(name);
  }

  async saveClip(name: string, bytes: Uint8Array): Promise<void> {
    this.clips.set(name, bytes);
  }

  async deleteClip(name: string): Promise<void> {
    this.clips.delete(name);
  }

  async playClip(name: string, signal: AbortSignal): Promise<void> {
    const bytes = this.clips.get(name);
    if (!bytes?.length) throw new Error(`Clip "${name}" is missing or empty`);
    await this.recordSound({ content: Buffer.from(bytes).toString() }, signal);
  }

  async listVoices(): Promise<DeviceVoice[]> {
    return this.voices;
  }

  speakText(text: string, voice: DeviceVoice, signal: AbortSignal): Promise<void> {
    return this.recordSound({ content: text, voiceIdentifier: voice.identifier }, signal);
  }

  private async recordSound(
    source: Omit<FakeSound, "isPlaying">,
    signal: AbortSignal,
  ): Promise<void> {
    const sound = { ...source, isPlaying: true };
    this.sounds.push(sound);
    if (this.playsUntilAborted) {
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
    }
    sound.isPlaying = false;
  }
}
