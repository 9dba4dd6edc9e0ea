import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import { TaskQueue } from "@/src/lib/storage/task-queue";

import type { PackDatabase, SqlValue } from "./pack-storage";

// Some sixty packs are open at once, so each gets a 256 KiB page cache. The exclusive lock saves
// the file system calls around every statement.
const CONNECTION_PRAGMAS =
  "PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -256";

export async function openExpoPackDatabase(
  directoryUri: string,
  fileName: string,
): Promise<PackDatabase> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  const statementsBySql = new Map<string, SQLiteStatement>();
  // A prepared statement has one cursor, so overlapping searches must take turns.
  const queue = new TaskQueue();

  async function readRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    const result = await statement.executeAsync<Row>([...parameters]);
    return result.getAllAsync();
  }

  return {
    selectRows: (sql, parameters) => queue.run(() => readRows(sql, parameters)),
    // closeAsync also finalizes the prepared statements.
    close: () => queue.run(() => database.closeAsync()),
  };
}
