import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import type { AudioOutput, DeviceVoice } from "./audio-output";
import { createExpoClipCache, getClipFile } from "./expo-clip-cache";

const MAX_CACHE_BYTES = 16 * 1024 * 1024;

export function createExpoAudioOutput(): AudioOutput {
  return { ...createExpoClipCache(MAX_CACHE_BYTES), playClip, listVoices, speakText };
}

/** Runs before every sound, because a voice recording changes the mode. */
function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "mixWithOthers",
  });
}

async function playClip(name: string, signal: AbortSignal): Promise<void> {
  await enablePlaybackMode();
  if (signal.aborted) return;

  // By default iOS ends the session just after a clip, which cuts off speech that replaced it.
  const player = createAudioPlayer(getClipFile(name).uri, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener("abort", () => resolve());
      player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Clip playback failed: ${error}`));
        if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

async function listVoices(): Promise<DeviceVoice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.map(({ identifier, language, quality }) => ({
    identifier,
    language,
    isEnhanced: quality === Speech.VoiceQuality.Enhanced,
  }));
}

async function speakText(text: string, voice: DeviceVoice, signal: AbortSignal): Promise<void> {
  await enablePlaybackMode();
  if (signal.aborted) return;

  await new Promise<void>((resolve, reject) => {
    signal.addEventListener("abort", () => resolve(Speech.stop()));
    // Android replaces a language tag with the device's locale, so only `voice` sets the accent.
    Speech.speak(text, {
      voice: voice.identifier,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}
