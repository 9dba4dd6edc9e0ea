import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { LocalFile } from "@/src/lib/platform/append-file";
import { useServices } from "@/src/lib/platform/services";

import { useTemporaryFiles } from "../use-temporary-files";
import { MAX_DURATION_SECONDS, type RecordingProgress, recordSpeech } from "./record-speech";

const INITIAL_PROGRESS: RecordingProgress = { remainingSeconds: MAX_DURATION_SECONDS, levels: [] };

export interface SpeechRecorder {
  /** Null unless a recording is in progress. */
  progress: RecordingProgress | null;
  isTooShort: boolean;
  isError: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Unmounting stops the recording without calling `onRecorded`. */
export function useSpeechRecorder(onRecorded: (audio: LocalFile) => void): SpeechRecorder {
  const { audioRecorder } = useServices();
  const registerTemporaryFile = useTemporaryFiles();
  const stopController = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (stopSignal: AbortSignal) => recordSpeech(audioRecorder, stopSignal, setProgress),
  });

  useEffect(() => () => stopController.current?.abort(), []);

  function startRecording(): void {
    if (stopController.current) return;
    stopController.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    mutate(stopController.current.signal, {
      onSuccess: ({ audio, isTooShort }) => {
        registerTemporaryFile(audio.uri);
        if (!isTooShort) onRecorded(audio);
      },
      onSettled: () => {
        stopController.current = null;
      },
    });
  }

  return {
    progress: isPending ? progress : null,
    isTooShort: data?.isTooShort ?? false,
    isError,
    startRecording,
    stopRecording: () => stopController.current?.abort(),
  };
}
