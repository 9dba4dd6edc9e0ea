import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { fitSize, type Size } from "../geometry";
import type { Photo } from "./photo";

interface PhotoFrameProps {
  photo: Photo;
  /** The space on each side of the photo, which the overlay covers too. */
  padding: number;
  /** Receives the photo's size on screen. */
  renderOverlay: (size: Size) => ReactNode;
}

/** Fills its parent and centres the photo in it, as large as fits, beneath an overlay. */
export function PhotoFrame({ photo, padding, renderOverlay }: PhotoFrameProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size | null>(null);
  const size =
    frame &&
    fitSize(photo, { width: frame.width - 2 * padding, height: frame.height - 2 * padding });
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {size && (
        <View style={[styles.content, { padding }]}>
          <Image
            accessibilityLabel={t("recognition.camera.photo")}
            accessibilityIgnoresInvertColors
            source={{ uri: photo.uri }}
            style={size}
          />
          {renderOverlay(size)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  content: { position: "absolute" },
});
