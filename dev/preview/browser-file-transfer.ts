import type { FileTransfer } from "@/src/lib/platform/file-transfer";

export function createBrowserFileTransfer(): FileTransfer {
  return {};
}
