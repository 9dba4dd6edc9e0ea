import type { AudioRecorder, Recording } from "@/src/lib/platform/audio-recorder";

import { closeStream, createBrowserPermission } from "./browser-permission";

// A browser filters the microphone for calls by default, whereas a phone records it unprocessed.
const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export function createBrowserAudioRecorder(): AudioRecorder {
  return { ...createBrowserPermission("microphone"), startRecording };
}

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType: "audio/webm" });
  const audio = new Promise<Blob>((resolve) => {
    recorder.addEventListener("dataavailable", ({ data }) => resolve(data));
  });
  recorder.start();

  return {
    getDecibels() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    async stop() {
      recorder.stop();
      closeStream(stream);
      await context.close();
      return { uri: URL.createObjectURL(await audio), name: "speech.webm", type: "audio/webm" };
    },
  };
}
