import type { FileTransfer } from "./file-transfer";

export function createExpoFileTransfer(): FileTransfer {
  return {};
}
