import { AxiosError } from "axios";

import { FakeServer } from "@/dev/fakeServer";
import { MemoryPackStorage } from "@/dev/fakes/memory-pack-storage";
import { SAMPLE_DICTIONARIES } from "@/dev/fixtures/sample-dictionaries";
import { createApiClient } from "@/src/lib/api/api-client";
import { findEntries } from "@/src/lib/dictionary/find-entries";

import { PackManager } from "./pack-manager";

const DOWNLOAD_PATH = "/packs/{dictionary_id}";
const RESPONSE_SIZE_BYTES = 4_096;
const LAW_V1 = { id: "law", fieldId: "law", entries: [{ headword: "tort", glossZh: "侵权" }] };
const LAW_V2 = {
  ...LAW_V1,
  contentVersion: 2,
  entries: [{ headword: "tort", glossZh: "侵权行为" }],
};

let server;
let storage;

beforeEach(() => {
  server = new FakeServer();
  server.catalogue.fixtures = [LAW_V1];
  server.catalogue.maxResponseBytes = RESPONSE_SIZE_BYTES;
  storage = new MemoryPackStorage();
});

function launchManager() {
  const api = createApiClient({ baseUrl: "http://api.test", adapter: server.adapter }, () => "en");
  return PackManager.load(storage, api);
}

async function downloadAllPacks(manager) {
  await manager.downloadPacks(server.catalogue.listDictionaries());
  return manager;
}

/** Lets `changeResponse` replace the response to the download request with index `requestIndex`. */
function interceptChunk(requestIndex, changeResponse) {
  const sendChunk = server.routes[DOWNLOAD_PATH].get;
  let requestCount = 0;
  server.routes[DOWNLOAD_PATH] = {
    get: (request) =>
      requestCount++ === requestIndex ? changeResponse(sendChunk(request)) : sendChunk(request),
  };
}

function throwTimeout() {
  throw new AxiosError("Timeout exceeded", AxiosError.ETIMEDOUT);
}

function corruptFirstByte(response) {
  new Uint8Array(response.body)[0] ^= 1;
  return response;
}

async function readTortGloss(manager) {
  const [entry] = await findEntries([manager.store.getInstalledPack("law").pack], "tort");
  return entry.senses[0].glossZh;
}

test("a downloaded pack is searchable", async () => {
  const manager = await downloadAllPacks(await launchManager());

  expect(await readTortGloss(manager)).toBe("侵权");
});

test("an installed pack is searchable after a restart without a network", async () => {
  await downloadAllPacks(await launchManager());
  server.mode = "offline";

  expect(await readTortGloss(await launchManager())).toBe("侵权");
});

test("a server error is reported as such", async () => {
  const manager = await launchManager();
  server.mode = "serverError";

  await downloadAllPacks(manager);

  expect(manager.store.getDownload("law").failure).toBe("serverError");
});

test("a download that times out is failed and keeps its bytes", async () => {
  interceptChunk(2, throwTimeout);

  const manager = await downloadAllPacks(await launchManager());

  expect(manager.store.getDownload("law")).toEqual({
    status: "failed",
    failure: "interrupted",
    receivedBytes: 2 * RESPONSE_SIZE_BYTES,
  });
});

test("a timeout also fails the queued packs, without further requests", async () => {
  server.catalogue.fixtures = SAMPLE_DICTIONARIES;
  interceptChunk(0, throwTimeout);

  const manager = await downloadAllPacks(await launchManager());

  expect(manager.store.getDownload("general").status).toBe("failed");
  expect(server.requests).toHaveLength(1);
});

describe("after the app has ended during a download", () => {
  beforeEach(async () => {
    const manager = await launchManager();
    await new Promise((resolve) => {
      interceptChunk(2, () => new Promise(() => resolve()));
      downloadAllPacks(manager);
    });
    server.requests.length = 0;
  });

  test("the pack is failed at the next launch", async () => {
    expect((await launchManager()).store.getDownload("law").status).toBe("failed");
  });

  test("resuming requests the same version from the stored byte count", async () => {
    await downloadAllPacks(await launchManager());

    const [{ checksum }] = server.catalogue.listDictionaries();
    expect(server.requests[0].headers.toJSON()).toMatchObject({
      Range: expect.stringMatching(/^bytes=8192-/),
      "If-Range": `"${checksum}"`,
    });
  });

  test("a server that ignores the range replaces the stored bytes", async () => {
    interceptChunk(0, () => ({ status: 200, body: server.catalogue.getPackBytes("law").buffer }));

    expect(await readTortGloss(await downloadAllPacks(await launchManager()))).toBe("侵权");
  });
});

test("a paused download stops requesting chunks", async () => {
  const manager = await launchManager();
  interceptChunk(1, (response) => {
    manager.pauseDownloads(["law"]);
    return response;
  });

  await downloadAllPacks(manager);

  expect(manager.store.getDownload("law").status).toBe("paused");
  expect(server.requests).toHaveLength(2);
});

describe("with version 1 installed and version 2 published", () => {
  let manager;

  beforeEach(async () => {
    manager = await downloadAllPacks(await launchManager());
    server.catalogue.fixtures = [LAW_V2];
  });

  test("the update replaces version 1", async () => {
    await downloadAllPacks(manager);

    expect(await readTortGloss(manager)).toBe("侵权行为");
    expect(storage.files.size).toBe(1);
  });

  test("an update with one wrong byte is failed and deleted", async () => {
    interceptChunk(1, corruptFirstByte);

    await downloadAllPacks(manager);

    expect(manager.store.getDownload("law")).toMatchObject({
      status: "failed",
      failure: "corrupt",
    });
    expect([...storage.files.keys()]).toEqual([expect.stringMatching(/\.sqlite$/)]);
  });

  test("an update that does not open leaves version 1 searchable", async () => {
    jest.spyOn(storage, "openDatabase").mockRejectedValue(new Error("File is not a database"));

    expect(await readTortGloss(await downloadAllPacks(manager))).toBe("侵权");
  });

  test("an update with one wrong byte leaves version 1 searchable", async () => {
    interceptChunk(1, corruptFirstByte);

    expect(await readTortGloss(await downloadAllPacks(manager))).toBe("侵权");
  });
});

test("a full disk is reported as such", async () => {
  storage.freeBytes = 100;

  const manager = await downloadAllPacks(await launchManager());

  expect(manager.store.getDownload("law").failure).toBe("diskFull");
});

test("a pack in a newer format is refused before any request", async () => {
  const manager = await launchManager();
  const [dictionary] = server.catalogue.listDictionaries();

  await manager.downloadPacks([{ ...dictionary, formatVersion: 99 }]);

  expect(manager.store.getDownload("law").failure).toBe("unsupportedFormat");
  expect(server.requests).toEqual([]);
});

test("a pack file that no longer opens is failed at launch", async () => {
  await downloadAllPacks(await launchManager());
  storage.files.forEach((bytes) => bytes.fill(0));

  expect((await launchManager()).store.getDownload("law").failure).toBe("corrupt");
});

test("removing a pack deletes its file", async () => {
  const manager = await downloadAllPacks(await launchManager());

  await manager.removePacks(["law"]);

  expect(storage.files.size).toBe(0);
});
