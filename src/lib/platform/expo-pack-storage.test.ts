import { createExpoPackStorage } from "./expo-pack-storage";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: async (algorithm, bytes) =>
    jest.requireActual("node:crypto").hash(algorithm, bytes, "buffer"),
}));

const ABC_SHA256 = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";
const storage = createExpoPackStorage();

function appendText(name, text) {
  return storage.appendBytes(name, Uint8Array.from(Buffer.from(text)));
}

afterEach(async () => {
  for (const file of await storage.listFiles()) await storage.deleteFile(file.name);
});

test("a new install has no files", async () => {
  expect(await storage.listFiles()).toEqual([]);
});

test("appending no bytes creates an empty file", async () => {
  await appendText("law.part", "");

  expect(await storage.listFiles()).toEqual([{ name: "law.part", sizeBytes: 0 }]);
});

test("the checksum covers all appended chunks in order", async () => {
  await appendText("law.part", "ab");
  await appendText("law.part", "c");

  expect(Buffer.from(await storage.computeSha256("law.part")).toString("hex")).toBe(ABC_SHA256);
});

test("a renamed file keeps its content", async () => {
  await appendText("law.part", "abc");

  await storage.renameFile("law.part", "law.sqlite");

  expect(await storage.listFiles()).toEqual([{ name: "law.sqlite", sizeBytes: 3 }]);
});

test("opening a missing pack fails instead of creating an empty one", async () => {
  await expect(storage.openDatabase("law.sqlite")).rejects.toThrow("does not exist");
});
