import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createExpoFileTransfer } from "./expo-file-transfer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const fileTransfer = createExpoFileTransfer();

function mockPickedCopy(bytes: Uint8Array): File {
  const file = new File(Paths.cache, "picked.txt");
  file.create({ overwrite: true });
  file.write(bytes);
  const assets = [{ name: "words.txt", uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

test("a cancelled picker gives no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileTransfer.pickTextFile()).toBeNull();
});

test("a picked file gives its size and its bytes", async () => {
  mockPickedCopy(Uint8Array.of(1, 2, 3));
  const pickedFile = await fileTransfer.pickTextFile();
  expect(pickedFile.sizeBytes).toBe(3);
  expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
});

test("deleteCopy removes the picked file from the cache", async () => {
  const file = mockPickedCopy(Uint8Array.of(1));
  (await fileTransfer.pickTextFile()).deleteCopy();
  expect(file.exists).toBe(false);
});

test("a shared file replaces the previous one and keeps its byte order mark", async () => {
  await fileTransfer.shareCsvFile("words.csv", "an earlier, longer export");
  await fileTransfer.shareCsvFile("words.csv", "\ufeffa");

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
