import { createStore, del, get, set } from "idb-keyval";

import type { AudioOutput } from "@/src/lib/platform/audio-output";

/** Keeps clips in IndexedDB, so that they survive a reload, and speaks with the browser's voices. */
export function createBrowserAudioOutput(): AudioOutput {
  const store = createStore("clips", "files");

  return {
    async hasClip(name) {
      return (await get<Blob>(name, store)) !== undefined;
    },
    saveClip(name, bytes) {
      return set(name, new Blob([bytes], { type: "audio/mpeg" }), store);
    },
    deleteClip(name) {
      return del(name, store);
    },
    async playClip(name, signal) {
      const clip = await get<Blob>(name, store);
      if (!clip) throw new Error(`Clip "${name}" does not exist`);
      if (!signal.aborted) await playBlob(clip, signal);
    },
    async listVoices() {
      return speechSynthesis
        .getVoices()
        .map(({ voiceURI, lang }) => ({ identifier: voiceURI, language: lang, isEnhanced: false }));
    },
    speakText(text, { identifier }, signal) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice =
        speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === identifier) ?? null;
      return new Promise((resolve, reject) => {
        signal.addEventListener("abort", () => resolve(speechSynthesis.cancel()));
        utterance.onend = () => resolve();
        utterance.onerror = ({ error }) => reject(new Error(`Speech synthesis failed: ${error}`));
        speechSynthesis.speak(utterance);
      });
    },
  };
}

async function playBlob(clip: Blob, signal: AbortSignal): Promise<void> {
  const audio = new Audio(URL.createObjectURL(clip));
  try {
    await audio.play();
    if (signal.aborted) return;
    await new Promise((resolve) => {
      signal.addEventListener("abort", resolve);
      audio.addEventListener("ended", resolve);
    });
  } finally {
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }
}
