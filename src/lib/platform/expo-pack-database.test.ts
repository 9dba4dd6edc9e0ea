import { openDatabaseAsync } from "expo-sqlite";

import { openExpoPackDatabase } from "./expo-pack-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** Like a native statement, it returns the rows of whichever execution came last. */
function createEchoStatement() {
  let boundParameters;
  return {
    async executeAsync(parameters) {
      boundParameters = parameters;
      return { getAllAsync: async () => boundParameters };
    },
  };
}

function mockConnection() {
  const connection = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    prepareAsync: jest.fn(async () => createEchoStatement()),
  };
  openDatabaseAsync.mockResolvedValue(connection);
  return connection;
}

function openDatabase() {
  return openExpoPackDatabase("file:///packs/", "law.sqlite");
}

test("a pack is opened for queries only", async () => {
  const connection = mockConnection();

  await openDatabase();

  expect(connection.execAsync).toHaveBeenCalledWith(expect.stringContaining("query_only = ON"));
});

test("a statement is prepared once however often it runs", async () => {
  const connection = mockConnection();
  const database = await openDatabase();

  await database.selectRows("SELECT ?", ["tort"]);
  await database.selectRows("SELECT ?", ["lien"]);

  expect(connection.prepareAsync).toHaveBeenCalledTimes(1);
});

test("overlapping runs of one statement each get their own rows", async () => {
  mockConnection();
  const database = await openDatabase();
  await database.selectRows("SELECT ?", ["warm-up"]);

  const results = await Promise.all([
    database.selectRows("SELECT ?", ["tort"]),
    database.selectRows("SELECT ?", ["lien"]),
  ]);

  expect(results).toEqual([["tort"], ["lien"]]);
});

test("the connection to a file that is not a database is closed", async () => {
  const connection = mockConnection();
  connection.execAsync.mockRejectedValue(new Error("file is not a database"));

  await expect(openDatabase()).rejects.toThrow("not a database");

  expect(connection.closeAsync).toHaveBeenCalled();
});
