import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/src/lib/api/use-api";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { showToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";
import { useRetryableRequest } from "@/src/lib/components/use-retryable-request";
import { runInBackground } from "@/src/lib/log/log";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import type { LocalFile } from "@/src/lib/platform/append-file";
import { useServices } from "@/src/lib/platform/services";

import { type RecognizedSpeech, recognizeSpeech } from "../requests";
import { useMicrophonePermission } from "../use-permission";
import { MicrophoneButton } from "./microphone-button";
import { useSpeechRecorder } from "./use-speech-recorder";
import { VoiceStatus } from "./voice-status";

/** Joins transcripts in the `candidates` route parameter. No transcript contains it. */
const CANDIDATE_SEPARATOR = "|";

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { apiConnection } = useServices();
  const { candidates } = useLocalSearchParams<{ candidates?: string }>();
  const permission = useMicrophonePermission();
  const request = useRetryableRequest(
    (audio: LocalFile) => recognizeSpeech(api, apiConnection, audio),
    searchTranscript,
  );
  const recorder = useSpeechRecorder(request.send);

  function searchTranscript({ transcript, alternatives }: RecognizedSpeech): void {
    if (transcript === "") return;
    sendTextTo("search", transcript);
    if (alternatives.length === 0) return;
    const params = { candidates: [transcript, ...alternatives].join(CANDIDATE_SEPARATOR) };
    showToast(t("recognition.voice.alternative", { text: alternatives[0] }), {
      label: t("recognition.voice.showAlternatives"),
      onPress: () => router.navigate({ pathname: "/voice", params }),
    });
  }

  function startRecording(): void {
    // The system's prompt interrupts the press, so the first press only requests the permission.
    if (permission.status !== "granted") {
      runInBackground("request permission", permission.requestPermission());
      return;
    }
    // A failed request stays until a new recording replaces it, so that a stray tap loses nothing.
    if (request.isPending) request.reset();
    recorder.startRecording();
  }

  return (
    <Screen>
      <TopBar title={t("recognition.voice.title")} />
      <ScreenScrollView>
        <VoiceStatus
          permission={permission}
          recorder={recorder}
          request={request}
          candidates={candidates?.split(CANDIDATE_SEPARATOR) ?? []}
        />
      </ScreenScrollView>
      <MicrophoneButton
        isRecording={recorder.progress !== null}
        disabled={permission.status === "denied"}
        onStart={startRecording}
        onStop={recorder.stopRecording}
      />
    </Screen>
  );
}
