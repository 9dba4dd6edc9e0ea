import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useColors } from "@/src/lib/theme/theme";

/** Dims the screen behind a dialog or sheet. Screen readers dismiss with their escape gesture. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
