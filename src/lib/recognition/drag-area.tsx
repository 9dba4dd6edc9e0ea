import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from "react-native";

import type { Point } from "./geometry";

/** For a screen with a DragArea, because iOS's back swipe may start anywhere on the screen. */
export const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

interface DragAreaProps extends ViewProps {
  onDragStart: (point: Point) => void;
  onDragMove: (point: Point) => void;
  onDragEnd: () => void;
}

/** Reports a drag in the view's own coordinates, from the first touch and beyond its bounds. */
export function DragArea({
  onDragStart,
  onDragMove,
  onDragEnd,
  style,
  ...props
}: DragAreaProps): ReactElement {
  const origin = useRef<Point>({ x: 0, y: 0 });

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    onDragStart({ x: locationX, y: locationY });
  }

  // On Android, a move's locationX is relative to whichever view is under the finger.
  function moveDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    onDragMove({ x: pageX - origin.current.x, y: pageY - origin.current.y });
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={onDragEnd}
      onResponderTerminate={onDragEnd}
      style={[styles.area, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  area: { pointerEvents: "box-only" },
});
