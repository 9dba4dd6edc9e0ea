import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { useApi } from "@/src/lib/api/use-api";
import { showToast } from "@/src/lib/components/toast";
import { logError } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";
import type { Accent } from "@/src/lib/user-data/records";

import { playPronunciation } from "./play-pronunciation";

interface Playback {
  /** Identifies the component that started the sound. */
  ownerId: string;
  controller: AbortController;
}

export interface PronunciationPlayer {
  /** True from the tap until the sound ends. */
  isPlaying: boolean;
  startPlayback: () => void;
}

const usePlayback = create<Playback | null>(() => null);

/** Plays `text` in `accent`. It stops for another sound, another `text`, or on unmount. */
export function usePronunciation(text: string, accent: Accent): PronunciationPlayer {
  const { t } = useTranslation();
  const api = useApi();
  const { audioOutput } = useServices();
  const ownerId = useId();
  const isPlaying = usePlayback((playback) => playback?.ownerId === ownerId);

  useEffect(() => {
    return () => {
      if (usePlayback.getState()?.ownerId === ownerId) replacePlayback(null);
    };
  }, [ownerId, text, accent]);

  function startPlayback(): void {
    const playback = { ownerId, controller: new AbortController() };
    replacePlayback(playback);
    playPronunciation({ text, accent }, { api, audioOutput, signal: playback.controller.signal })
      .catch((error: unknown) => {
        logError("speak text", error);
        showToast(t(`audio.missingVoice.${accent}`));
      })
      .finally(() => {
        if (usePlayback.getState() === playback) replacePlayback(null);
      });
  }

  return { isPlaying, startPlayback };
}

function replacePlayback(playback: Playback | null): void {
  usePlayback.getState()?.controller.abort();
  usePlayback.setState(playback, true);
}
