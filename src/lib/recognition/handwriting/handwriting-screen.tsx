import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useApi } from "@/src/lib/api/use-api";
import { Chip } from "@/src/lib/components/chip";
import { OfflineBanner, useRetryableRequest } from "@/src/lib/components/retryable-request";
import { RoundButton } from "@/src/lib/components/round-button";
import { RoundButtonRow } from "@/src/lib/components/round-button-row";
import { Screen } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { MIN_TOUCH_TARGET, spacing } from "@/src/lib/theme/metrics";

import { DRAG_SCREEN_OPTIONS } from "../drag-area";
import { recognizeHandwriting } from "../requests";
import { Canvas } from "./canvas";
import type { Stroke } from "./strokes";

export function HandwritingScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const request = useRetryableRequest((input: Stroke[]) => recognizeHandwriting(api, input));
  const candidates = request.result;
  const isEmpty = strokes.length === 0;

  function changeStrokes(newStrokes: Stroke[]): void {
    setStrokes(newStrokes);
    request.reset();
  }

  function getHint(): string {
    if (request.isPending) return t("recognition.recognizing");
    if (candidates === undefined) return t("recognition.handwriting.hint");
    if (isEmpty) return t("recognition.handwriting.emptyCanvas");
    return t("recognition.handwriting.noCandidates");
  }

  return (
    <Screen>
      <Stack.Screen options={DRAG_SCREEN_OPTIONS} />
      <TopBar title={t("recognition.handwriting.title")} />
      <View style={styles.content}>
        <Canvas strokes={strokes} onStrokeEnd={(stroke) => changeStrokes([...strokes, stroke])} />
        <OfflineBanner request={request} detail={t("recognition.handwriting.offlineHint")} />
      </View>
      <View aria-live="polite" style={styles.result}>
        {candidates?.length ? (
          <CandidateChips candidates={candidates} />
        ) : (
          <Text variant="label" color={candidates ? "warning" : "secondaryText"} isCentered>
            {getHint()}
          </Text>
        )}
      </View>
      <RoundButtonRow
        isPending={request.isPending}
        submitButton={{
          icon: "check",
          label: t("recognition.recognize"),
          onPress: () => request.send(strokes),
        }}
      >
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
      </RoundButtonRow>
    </Screen>
  );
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
  content: { flex: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
  result: { justifyContent: "center", minHeight: MIN_TOUCH_TARGET, marginTop: 6 },
  chips: { flexGrow: 1, justifyContent: "center", gap: 8, paddingHorizontal: spacing.gutter },
});
