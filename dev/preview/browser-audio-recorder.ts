import type { AudioRecorder, Recording } from "@/src/lib/platform/audio-recorder";
import type { Permission } from "@/src/lib/platform/permission";

export function createBrowserAudioRecorder(): AudioRecorder {
  return { getPermission, requestPermission, startRecording };
}

async function getPermission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return { status: state === "prompt" ? "undetermined" : state, canAskAgain: state !== "denied" };
}

async function requestPermission(): Promise<Permission> {
  try {
    closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return { status: "granted", canAskAgain: true };
  } catch {
    return { status: "denied", canAskAgain: false };
  }
}

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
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

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
