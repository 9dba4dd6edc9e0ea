import { createExpoSharedText } from "./expo-shared-text";

let mockPayloads = [];

jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
}));

const sharedText = createExpoSharedText();

test("a shared text is delivered once", () => {
  mockPayloads = [{ shareType: "text", value: "ballast tank" }];

  expect([sharedText.consumeText(), sharedText.consumeText()]).toEqual(["ballast tank", ""]);
});

test("a shared file's URI is not taken for text", () => {
  mockPayloads = [{ shareType: "file", value: "content://documents/notes.txt" }];

  expect(sharedText.consumeText()).toBe("");
});

test("a term that looks like a URL is delivered", () => {
  mockPayloads = [{ shareType: "url", value: "ASP.NET" }];

  expect(sharedText.consumeText()).toBe("ASP.NET");
});
