import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "@/src/lib/platform/use-back-button";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Scrim } from "./scrim";

export interface SheetMethods {
  /** Slides the sheet out and then calls its `onClose`. */
  close: () => void;
}

interface SheetProps {
  ref?: Ref<SheetMethods>;
  /** Read by screen readers. */
  label: string;
  /** Called after the user has dismissed the sheet. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.8;
const SLIDE_ANIMATION = { duration: 220 };

/** A bottom sheet as tall as its content, over a scrim that fills the parent. */
export function Sheet({ ref, label, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  function closeSheet(): void {
    // Unlike close, forceClose is not interrupted by content that finishes loading meanwhile.
    sheetRef.current?.forceClose();
  }

  useImperativeHandle(ref, () => ({ close: closeSheet }));
  useBackButton(closeSheet);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={closeSheet} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // The library's default makes the sheet one adjustable element, which hides its content.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        enablePanDownToClose
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: "center", width: 36, height: 4, marginVertical: 8, borderRadius: 2 },
  content: { paddingHorizontal: 20, paddingBottom: 16 },
});
