export interface DeviceVoice {
  identifier: string;
  /** A language tag such as "en-GB". */
  language: string;
  isEnhanced: boolean;
}

/** Audio files by name. The cache keeps to a size limit, so any clip may disappear. */
export interface ClipCache {
  hasClip(name: string): Promise<boolean>;
  saveClip(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  deleteClip(name: string): Promise<void>;
}

/** Plays in silent mode too. Playback resolves when the sound ends or `signal` aborts it. */
export interface AudioOutput extends ClipCache {
  playClip(name: string, signal: AbortSignal): Promise<void>;
  listVoices(): Promise<DeviceVoice[]>;
  speakText(text: string, voice: DeviceVoice, signal: AbortSignal): Promise<void>;
}
