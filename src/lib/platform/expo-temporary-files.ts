import { File } from "expo-file-system";

export async function deleteExpoTemporaryFile(uri: string): Promise<void> {
  const file = new File(uri);
  // The system may have purged the cache directory already.
  if (file.exists) file.delete();
}
