import Database from "libsql";

import type { PackDatabase, SqlValue } from "@/src/lib/platform/pack-storage";

/** Opens the SQLite file at `path` natively: `node --jitless` has no WebAssembly for sql.js. */
export function openLibsqlDatabase(path: string): PackDatabase {
  const database = new Database(path);
  // A pack never changes, so its read lock is kept, not taken again for each statement.
  database.exec("PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE");
  const statementsBySql = new Map<string, Database.Statement>();

  function readRows<Row>(sql: string, parameters: readonly SqlValue[]): Row[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    // SQLite rows are untyped; the caller's statement determines their columns.
    return statement.all(parameters) as Row[];
  }

  return {
    selectRows: (sql, parameters) => new Promise((resolve) => resolve(readRows(sql, parameters))),
    close: () => Promise.resolve(void database.close()),
  };
}
