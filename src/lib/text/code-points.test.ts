import { countCodePoints } from "./code-points";

test("an astral character counts once", () => {
  expect(countCodePoints("a𬭊🙂")).toBe(3);
});
