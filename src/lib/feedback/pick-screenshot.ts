import { launchImageLibraryAsync } from "expo-image-picker";

import { FULL_CROP } from "@/src/lib/recognition/camera/crop";
import { cropPhoto, loadPhoto } from "@/src/lib/recognition/camera/photo";

/** Returns the URI of a JPEG copy of upload size and without metadata, or null on cancel. */
export async function pickScreenshot(
  registerTemporaryFile: (uri: string) => void,
): Promise<string | null> {
  // The system's photo picker needs no permission, and returns a copy of the library's file.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  if (!assets?.[0]) return null;
  registerTemporaryFile(assets[0].uri);
  const { uri } = await cropPhoto(await loadPhoto(assets[0].uri), FULL_CROP);
  registerTemporaryFile(uri);
  return uri;
}
