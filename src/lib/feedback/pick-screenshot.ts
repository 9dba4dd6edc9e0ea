import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const MAX_SIDE_PIXELS = 1_600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG copy without metadata, or null if the user cancels. */
export async function pickScreenshot(): Promise<string | null> {
  // The system's photo picker needs no permission.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  if (!assets?.[0]) return null;

  const context = ImageManipulator.manipulate(assets[0].uri);
  // The picker's own dimensions may be 0, or ignore the picture's rotation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
