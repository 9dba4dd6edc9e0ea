import Database from "libsql";
import { isArrayBuffer } from "node:util/types";

import type { PackDatabase, SqlValue } from "@/src/lib/platform/pack-storage";

/** Opens the SQLite file at `path` natively: `node --jitless` has no WebAssembly for sql.js. */
export function openLibsqlDatabase(path: string): PackDatabase {
  const database = new Database(path);
  // The phone's settings, so that measurements apply to it.
  database.exec(
    "PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -256",
  );
  const statementsBySql = new Map<string, Database.Statement>();

  function readRows<Row>(sql: string, parameters: readonly SqlValue[]): Row[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    // SQLite rows are untyped; the caller's statement determines their columns.
    const rows = statement.all(parameters) as Record<string, unknown>[];
    rows.forEach(convertBlobs);
    return rows as Row[];
  }

  return {
    selectRows: (sql, parameters) => new Promise((resolve) => resolve(readRows(sql, parameters))),
    close: () => Promise.resolve(void database.close()),
  };
}

/** libsql returns a BLOB as an ArrayBuffer, whereas a PackDatabase returns a Uint8Array. */
function convertBlobs(row: Record<string, unknown>): void {
  for (const column of Object.keys(row)) {
    const value = row[column];
    if (isArrayBuffer(value)) {
      row[column] = new Uint8Array(value);
    }
  }
}
