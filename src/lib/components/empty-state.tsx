import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Mascot, type MascotMood } from "./mascot";
import { Text } from "./text";

interface EmptyStateProps {
  title: string;
  message: string;
  mood?: MascotMood;
  /** The buttons that offer the next action. */
  children?: ReactNode;
}

/** Fills its parent, which should scroll so that large text still fits. */
export function EmptyState({ title, message, mood, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Mascot mood={mood} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24 },
  message: { maxWidth: 300 },
  actions: { minWidth: 132, maxWidth: "100%", gap: 4, marginTop: 12 },
});
