import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useBackButton } from "@/src/lib/platform/use-back-button";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Overlay } from "./overlay";
import { Scrim } from "./scrim";
import { Text } from "./text";

interface DialogProps {
  title: string;
  /** Text buttons, at the trailing edge. */
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

const FADE_DURATION_MS = 120;

/** A modal dialog. It is open while it is mounted. */
export function Dialog({ title, actions, onDismiss, children }: DialogProps): ReactElement {
  const colors = useColors();
  useBackButton(onDismiss);
  return (
    <Overlay>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.container}>
        <Scrim onPress={onDismiss} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  dialog: { width: "100%", maxWidth: 420, maxHeight: "80%", borderRadius: radii.sheet },
  body: { gap: 12, padding: 20, paddingBottom: 8 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", padding: 8 },
});
