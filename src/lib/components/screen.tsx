import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

interface ScreenProps {
  /** The tab bar, not the screen, keeps clear of the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The root of every screen: page background, safe areas and room for the keyboard. */
export function Screen({ hasTabBar = false, children }: ScreenProps): ReactElement {
  const colors = useColors();
  // Android draws edge to edge, so its window no longer resizes for the keyboard either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView edges={hasTabBar ? ["top", "left", "right"] : undefined} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling column of cards. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
});
