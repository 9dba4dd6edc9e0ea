import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Mascot, type MascotMood } from "./mascot";
import { Text } from "./text";

/** Chinese may wrap after any character, so a message is laid out one clause at a time. */
const CHINESE_CLAUSE_BOUNDARY = /(?<=[，；。])/;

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
      <View accessible style={styles.message}>
        {message.split(CHINESE_CLAUSE_BOUNDARY).map((clause, index) => (
          <Text key={index} color="secondaryText" isCentered style={styles.clause}>
            {clause}
          </Text>
        ))}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24 },
  message: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    width: "100%",
    maxWidth: 300,
  },
  clause: { maxWidth: "100%" },
  actions: { minWidth: 132, maxWidth: "100%", gap: 4, marginTop: 12 },
});
