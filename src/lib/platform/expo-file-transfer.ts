import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileTransfer } from "./file-transfer";

// Some of Android's document providers give CSV files an application type.
const TEXT_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel"];

export function createExpoFileTransfer(): FileTransfer {
  return {
    async pickTextFile() {
      const asset = (await getDocumentAsync({ type: TEXT_MIME_TYPES })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        deleteCopy: () => file.delete(),
      };
    },

    async shareCsvFile(name, text) {
      // The file stays in the cache, because the receiving app may read it after the sheet closes.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(new TextEncoder().encode(text));
      await shareAsync(file.uri, {
        mimeType: "text/csv",
        UTI: "public.comma-separated-values-text",
      });
    },
  };
}
