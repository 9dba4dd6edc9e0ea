import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createExpoFileTransfer } from "./expo-file-transfer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const fileTransfer = createExpoFileTransfer();

test("a cancelled picker gives no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileTransfer.pickTextFile()).toBeNull();
});

test("a picked file gives its size and its bytes", async () => {
  const file = new File(Paths.cache, "picked.txt");
  file.create();
  file.write(Uint8Array.of(1, 2, 3));
  const assets = [{ name: "words.txt", uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const pickedFile = await fileTransfer.pickTextFile();
  expect(pickedFile.sizeBytes).toBe(3);
  expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
});

test("a shared file replaces the previous one and keeps its byte order mark", async () => {
  await fileTransfer.shareCsvFile("words.csv", "an earlier, longer export");
  await fileTransfer.shareCsvFile("words.csv", "\ufeffa");

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
