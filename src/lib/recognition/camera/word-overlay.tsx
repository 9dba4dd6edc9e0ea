import { type ReactElement, useMemo, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { listWords } from "@/src/lib/text/tokenizer";
import { MIN_TOUCH_TARGET } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import type { RecognizedImage, RecognizedWord } from "../requests";
import { findNearestWord } from "./recognized-text";

interface WordOverlayProps {
  image: RecognizedImage;
  /** Screen units for each pixel of the image. */
  scale: number;
  onWordPress: (word: RecognizedWord) => void;
}

/**
 * Underlines the English words on a photo. They are often smaller than a finger, so the whole photo
 * is one target and a tap selects the nearest. Screen readers use the text beneath it instead.
 */
export function WordOverlay({ image, scale, onWordPress }: WordOverlayProps): ReactElement {
  const { accentFill } = useColors();
  const [selectedWord, setSelectedWord] = useState<RecognizedWord | null>(null);
  const words = useMemo(
    () => image.words.filter(({ text }) => listWords(text).length > 0),
    [image],
  );
  const underlines = words.map(({ box }) => `M${box.x} ${box.y + box.height}h${box.width}`);

  function selectWord({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX / scale, y: nativeEvent.locationY / scale };
    const word = findNearestWord(words, point, MIN_TOUCH_TARGET / 2 / scale);
    setSelectedWord(word);
    if (word) onWordPress(word);
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectWord}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${image.width} ${image.height}`}>
        <Path d={underlines.join("")} stroke={accentFill} strokeWidth={1.25 / scale} />
        {selectedWord && (
          <Rect {...selectedWord.box} rx={3 / scale} fill={accentFill} fillOpacity={0.3} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "box-only" },
});
