import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useApi } from "@/src/lib/api/use-api";
import { Chip } from "@/src/lib/components/chip";
import { OfflineBanner } from "@/src/lib/components/offline-banner";
import { RoundButton } from "@/src/lib/components/round-button";
import { Screen } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import {
  type RetryableRequest,
  useRetryableRequest,
} from "@/src/lib/components/use-retryable-request";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { spacing } from "@/src/lib/theme/metrics";

import { DRAG_SCREEN_OPTIONS } from "../drag-area";
import { RecognizeButtonRow } from "../recognize-button-row";
import { recognizeHandwriting } from "../requests";
import { Canvas } from "./canvas";
import type { Stroke } from "./strokes";

export function HandwritingScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const request = useRetryableRequest((input: Stroke[]) => recognizeHandwriting(api, input));
  const isEmpty = strokes.length === 0;

  function changeStrokes(newStrokes: Stroke[]): void {
    setStrokes(newStrokes);
    request.reset();
  }

  return (
    <Screen>
      <Stack.Screen options={DRAG_SCREEN_OPTIONS} />
      <TopBar title={t("recognition.handwriting.title")} />
      <Canvas strokes={strokes} onStrokeEnd={(stroke) => changeStrokes([...strokes, stroke])} />
      <View aria-live="polite" style={styles.result}>
        <HandwritingResult request={request} isCanvasEmpty={isEmpty} />
      </View>
      <RecognizeButtonRow isPending={request.isPending} onRecognize={() => request.send(strokes)}>
        <RoundButton
          icon="undo"
          label={t("common.undo")}
          disabled={isEmpty}
          onPress={() => changeStrokes(strokes.slice(0, -1))}
        />
        <RoundButton
          icon="eraser"
          label={t("recognition.handwriting.clear")}
          disabled={isEmpty}
          onPress={() => changeStrokes([])}
        />
      </RecognizeButtonRow>
    </Screen>
  );
}

interface HandwritingResultProps {
  request: RetryableRequest<Stroke[], string[]>;
  isCanvasEmpty: boolean;
}

function HandwritingResult({ request, isCanvasEmpty }: HandwritingResultProps): ReactElement {
  const { t } = useTranslation();
  const candidates = request.result;
  if (request.isOffline) {
    return <OfflineBanner request={request} detail={t("recognition.handwriting.offlineHint")} />;
  }
  if (candidates === undefined) {
    return (
      <Text variant="label" color="secondaryText" isCentered>
        {request.isPending ? t("recognition.recognizing") : t("recognition.handwriting.hint")}
      </Text>
    );
  }
  if (candidates.length === 0) {
    return (
      <Text variant="label" color="warning" isCentered>
        {t(`recognition.handwriting.${isCanvasEmpty ? "emptyCanvas" : "noCandidates"}`)}
      </Text>
    );
  }
  return <CandidateChips candidates={candidates} />;
}

function CandidateChips({ candidates }: { candidates: string[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {candidates.map((candidate, index) => (
        <Chip
          key={candidate}
          label={candidate}
          isSelected={index === 0}
          onPress={() => sendTextTo("search", candidate)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // As high as the offline banner, so that the canvas keeps its size beneath the strokes.
  result: {
    justifyContent: "center",
    minHeight: 60,
    marginTop: 8,
    marginHorizontal: spacing.gutter,
  },
  chips: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
});
