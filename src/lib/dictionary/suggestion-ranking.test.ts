import { rankSpellings } from "./suggestion-ranking";

function buildHomophone(spelling: string) {
  return { spelling, frequency: 40, isInflection: false, isHomophone: true };
}

test("a distant homophone is dropped beside a likely correction", () => {
  const evidence = ["particle", "protocol"].map(buildHomophone);

  expect(rankSpellings("protocal", evidence)).toEqual(["protocol"]);
});

test("the homophone whose vowels also agree is first", () => {
  const evidence = ["nominee", "pneumonia"].map(buildHomophone);

  expect(rankSpellings("newmonia", evidence)[0]).toBe("pneumonia");
});
