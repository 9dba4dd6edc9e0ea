import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import type { AudioRecorder, Recording } from "./audio-recorder";

const SILENCE_DECIBELS = -160;

export function createExpoAudioRecorder(): AudioRecorder {
  return {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
    startRecording,
  };
}

async function startRecording(): Promise<Recording> {
  // This preset is AAC in M4A on both platforms. The constructor takes its options flattened.
  const preset = RecordingPresets.HIGH_QUALITY;
  const recorder = new AudioModule.AudioRecorder({
    ...preset,
    ...(Platform.OS === "ios" ? preset.ios : preset.android),
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    getDecibels: () => recorder.getStatus().metering ?? SILENCE_DECIBELS,
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error("recorder.uri is empty after stop()");
        return { uri: recorder.uri, name: "speech.m4a", type: "audio/mp4" };
      } finally {
        await releaseRecorder();
      }
    },
  };
}
