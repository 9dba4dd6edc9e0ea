import { formatSize } from "./format-size";

test.each([
  [0, "0 MB"],
  [4_096, "0.1 MB"],
  [12_400_000, "12.4 MB"],
  [27_950_000, "28 MB"],
])("%i bytes read as %s", (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});
