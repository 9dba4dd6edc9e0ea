import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches for a moment after it mounts. The session's buttons replace each other in the
 * same position, where the second tap of a double tap would press one that the user has not seen.
 */
export function DoubleTapGuard({ style, ...props }: ViewProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[style, !isEnabled && styles.disabled]} {...props} />;
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: "none" },
});
