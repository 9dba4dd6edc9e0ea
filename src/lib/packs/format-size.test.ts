import { formatSize } from "./format-size";

test.each([
  [0, "0\u00a0MB"],
  [4_096, "0.1\u00a0MB"],
  [12_400_000, "12.4\u00a0MB"],
  [27_950_000, "28\u00a0MB"],
])("%i bytes read as %s", (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});
