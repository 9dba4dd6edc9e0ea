import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/theme/theme";

import type { IconName } from "./icon";
import { RoundButton } from "./round-button";

interface RoundButtonRowProps {
  submitButton: { icon: IconName; label: string; disabled?: boolean; onPress: () => void };
  /** Replaces the submit button with a spinner. */
  isPending: boolean;
  /** The secondary RoundButtons. */
  children: ReactNode;
}

/** The round actions beneath an input area, ending with the one that submits it. */
export function RoundButtonRow({
  submitButton,
  isPending,
  children,
}: RoundButtonRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {children}
      {isPending ? (
        <ActivityIndicator
          aria-label={submitButton.label}
          color={colors.onAccentFill}
          style={[styles.spinner, { backgroundColor: colors.accentFill }]}
        />
      ) : (
        <RoundButton isPrimary {...submitButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingTop: 8,
    paddingBottom: 14,
  },
  spinner: { width: 64, height: 64, borderRadius: 32 },
});
