import { Portal, PortalHost } from "@rn-primitives/portal";
import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";

const useOverlayCount = create(() => 0);

/** Renders `children` above all screens, the tab bar and the side menu. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const name = useId();

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal name={name}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </Portal>
  );
}

/** Shows overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
