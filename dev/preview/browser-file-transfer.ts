import { getDocumentAsync } from "expo-document-picker";

import type { FileTransfer } from "@/src/lib/platform/file-transfer";

/** Reads through the browser's file chooser, and downloads a file in place of sharing it. */
export function createBrowserFileTransfer(): FileTransfer {
  return {
    async pickTextFile() {
      const { assets } = await getDocumentAsync({ type: ["text/*", ".csv"], base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        // A browser reads the original file.
        deleteCopy: () => {},
      };
    },

    async shareCsvFile(name, text) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
