import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import type { RetryableRequest } from "@/src/lib/components/use-retryable-request";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import type { LocalFile } from "@/src/lib/platform/append-file";
import { useColors } from "@/src/lib/theme/theme";

import type { RecognizedSpeech } from "../requests";
import type { PermissionState } from "../use-permission";
import { LevelMeter } from "./level-meter";
import { MAX_DURATION_SECONDS } from "./record-speech";
import type { SpeechRecorder } from "./use-speech-recorder";

interface VoiceStatusProps {
  permission: PermissionState;
  recorder: SpeechRecorder;
  request: RetryableRequest<LocalFile, RecognizedSpeech>;
  /** The transcripts of the previous recording, to choose from. */
  candidates: string[];
}

/** The area above the microphone button. */
export function VoiceStatus({
  permission,
  recorder,
  request,
  candidates,
}: VoiceStatusProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  if (permission.status === "denied") {
    return (
      <ProblemState problem="refused">
        <Button {...permission.allowAction} />
      </ProblemState>
    );
  }
  if (recorder.progress) {
    return (
      <View style={styles.activity}>
        <LevelMeter levels={recorder.progress.levels} />
        <Text variant="title">{t("recognition.voice.listening")}</Text>
        <Text role="timer" color="secondaryText" style={styles.countdown}>
          {t("recognition.voice.secondsLeft", { seconds: recorder.progress.remainingSeconds })}
        </Text>
      </View>
    );
  }
  if (request.isPending) {
    return (
      <View aria-live="polite" style={styles.activity}>
        <ActivityIndicator aria-hidden size="large" color={colors.accentFill} />
        <Text variant="title">{t("recognition.recognizing")}</Text>
      </View>
    );
  }
  if (request.isError) return <UnsentState isOffline={request.isOffline} onRetry={request.retry} />;
  if (recorder.isError) return <ProblemState problem="failed" />;
  if (recorder.isTooShort) return <ProblemState problem="tooShort" />;
  if (request.result?.transcript === "") return <ProblemState problem="silence" />;
  if (candidates.length > 0) return <CandidateList candidates={candidates} />;
  return (
    <EmptyState
      title={t("recognition.voice.introTitle")}
      message={t("recognition.voice.introMessage", { seconds: MAX_DURATION_SECONDS })}
    />
  );
}

interface ProblemStateProps {
  problem: "refused" | "failed" | "tooShort" | "silence";
  children?: ReactNode;
}

function ProblemState({ problem, children }: ProblemStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      mood="sad"
      title={t(`recognition.voice.${problem}Title`)}
      message={t(`recognition.voice.${problem}Message`)}
    >
      {children}
    </EmptyState>
  );
}

interface UnsentStateProps {
  isOffline: boolean;
  onRetry: () => void;
}

function UnsentState({ isOffline, onRetry }: UnsentStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      mood="sad"
      title={t(isOffline ? "common.errors.offline" : "recognition.voice.notSentTitle")}
      message={t(`recognition.voice.${isOffline ? "offlineMessage" : "notSentMessage"}`)}
    >
      <Button variant="tonal" label={t("recognition.voice.sendAgain")} onPress={onRetry} />
    </EmptyState>
  );
}

function CandidateList({ candidates }: Pick<VoiceStatusProps, "candidates">): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("recognition.voice.candidatesHeading")} />
      <ListCard>
        {candidates.map((text) => (
          <ListRow key={text} title={text} onPress={() => sendTextTo("search", text)} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  activity: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12 },
  countdown: { fontVariant: ["tabular-nums"] },
});
