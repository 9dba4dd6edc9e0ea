export type SqlValue = string | number | Uint8Array | null;

/** A read-only SQLite connection. Implementations reuse one prepared statement per `sql` text. */
export interface PackDatabase {
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** The directory that holds the pack files. */
export interface PackStorage {
  listFiles(): Promise<StoredFile[]>;
  /** Creates the file if it does not exist. */
  appendBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  computeSha256(name: string): Promise<ArrayBuffer>;
  /** No file may have `newName` yet. */
  renameFile(name: string, newName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  openDatabase(name: string): Promise<PackDatabase>;
}
