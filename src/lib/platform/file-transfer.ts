/** The app's temporary copy of a file that the user picked. */
export interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  deleteCopy: () => void;
}

/** Moves files between the app and the rest of the phone. */
export interface FileTransfer {
  /** Opens the document picker for TXT and CSV files. Resolves to null if the user cancels. */
  pickTextFile: () => Promise<PickedFile | null>;
  /** Offers `text` in the share sheet, as a UTF-8 file named `name`. */
  shareCsvFile: (name: string, text: string) => Promise<void>;
}
