import type { Statement } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { PackDatabase, SqlValue } from "@/src/lib/platform/pack-storage";

/** Opens the SQLite file `bytes` in memory, for the browser preview and for Jest. */
export async function openSqlJsDatabase(bytes: Uint8Array): Promise<PackDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  const statementsBySql = new Map<string, Statement>();

  function readRows<Row>(sql: string, parameters: readonly SqlValue[]): Row[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind([...parameters]);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  }

  return {
    selectRows: (sql, parameters) => new Promise((resolve) => resolve(readRows(sql, parameters))),
    close: () => Promise.resolve(database.close()),
  };
}
