import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/lib/components/icon-button";
import { Text } from "@/src/lib/components/text";
import { useColors } from "@/src/lib/theme/theme";

const BUTTON_DIAMETER = 96;
/** How far the finger may move off the button before that counts as a release. */
const PRESS_RETENTION_OFFSET = 160;

interface MicrophoneButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while it is held. A screen reader's double tap starts and stops it instead. */
export function MicrophoneButton({
  isRecording,
  disabled,
  onStart,
  onStop,
}: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const toggleRecording = isRecording ? onStop : onStart;
  return (
    <View style={styles.dock}>
      <Text aria-hidden variant="label" color="secondaryText" isCentered selectable={false}>
        {isRecording ? t("recognition.voice.release") : t("recognition.voice.hold")}
      </Text>
      <View style={[styles.ring, isRecording && { borderColor: colors.accentFill }]}>
        <IconButton
          icon={disabled ? "microphone-off" : "microphone"}
          iconSize={BUTTON_DIAMETER / 2}
          color="onAccentFill"
          label={isRecording ? t("recognition.voice.stop") : t("recognition.voice.record")}
          disabled={disabled}
          pressRetentionOffset={PRESS_RETENTION_OFFSET}
          onPressIn={onStart}
          onPressOut={onStop}
          accessibilityHint={t("recognition.voice.recordHint")}
          // TalkBack sends the "activate" action, and VoiceOver an accessibility tap.
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={toggleRecording}
          onAccessibilityTap={toggleRecording}
          style={[styles.button, { backgroundColor: colors.accentFill }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: "center", gap: 6, paddingTop: 8, paddingBottom: 20 },
  ring: { padding: 5, borderWidth: 4, borderColor: "transparent", borderRadius: BUTTON_DIAMETER },
  button: { width: BUTTON_DIAMETER, height: BUTTON_DIAMETER, borderRadius: BUTTON_DIAMETER / 2 },
});
