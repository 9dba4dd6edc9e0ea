import { Directory, File, Paths } from "expo-file-system";

import type { ClipCache } from "./audio-output";

// Eviction reads every file's metadata, so it frees enough to run rarely.
const RETAINED_FRACTION = 0.75;

export function getClipFile(name: string): File {
  return new File(getClipDirectory(), name);
}

export function createExpoClipCache(maxSizeBytes: number): ClipCache {
  return {
    async hasClip(name) {
      return getClipFile(name).exists;
    },
    async saveClip(name, bytes) {
      const file = getClipFile(name);
      // An earlier download of the same clip may be playing from this file.
      if (file.exists) return;
      file.create({ intermediates: true });
      file.write(bytes);
      const sizeBytes = getClipDirectory().size ?? 0;
      if (sizeBytes > maxSizeBytes) evictOldestClips(sizeBytes - maxSizeBytes * RETAINED_FRACTION);
    },
    async deleteClip(name) {
      const file = getClipFile(name);
      if (file.exists) file.delete();
    },
  };
}

function getClipDirectory(): Directory {
  return new Directory(Paths.cache, "clips");
}

function evictOldestClips(byteCount: number): void {
  const clips = getClipDirectory()
    .list()
    .filter((item) => item instanceof File)
    .map((file) => ({ file, savedAt: file.lastModified ?? 0 }))
    .sort((left, right) => left.savedAt - right.savedAt);

  let freedByteCount = 0;
  for (const { file } of clips) {
    if (freedByteCount >= byteCount) return;
    freedByteCount += file.size;
    file.delete();
  }
}
