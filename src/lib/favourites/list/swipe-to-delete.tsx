import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/src/lib/components/icon";
import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

const ACTION_WIDTH = 112;
const MIN_SWIPE_DISTANCE = 80;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
}

/** A row of a card that a swipe to the left deletes. The row must offer a button for it too. */
export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function finishSwipe(): void {
    onDelete();
    // The row stays in the list if the deletion cannot be saved.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={MIN_SWIPE_DISTANCE}
      overshootRight={false}
      // A drag to the right is left to the back gesture of iOS.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={finishSwipe}
      onSwipeableWillClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.error }]}>
          <Icon name="trash-can-outline" color="surface" />
        </View>
      )}
    >
      <View style={[styles.row, { backgroundColor: colors.surface }, isSwiping && styles.inert]}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.cardPadding, borderRadius: radii.card },
  row: { paddingHorizontal: spacing.cardPadding },
  inert: { pointerEvents: "none" },
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
