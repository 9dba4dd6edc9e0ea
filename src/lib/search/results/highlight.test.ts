import { splitAtMatches } from "./highlight";

test.each([
  ["port forwarding", "port", "[port] forwarding"],
  ["Wi-Fi Direct", "wifi", "[Wi-Fi] Direct"],
  ["Schrödinger", "schrod", "[Schröd]inger"],
  ["filter", "ﬁl", "[fil]ter"],
  ["network", "netw？rk", "[netw]o[rk]"],
  ["nationalization", "*tion", "nationaliza[tion]"],
  ["有效带宽", "带宽", "有效[带宽]"],
  ["𬭊元素", "𬭊", "[𬭊]元素"],
  ["matrix", "matrices", "matrix"],
])("%s searched as %s is highlighted as %s", (text, query, expected) => {
  const segments = splitAtMatches(text, query);

  expect(segments.map((item) => (item.isMatched ? `[${item.text}]` : item.text)).join("")).toBe(
    expected,
  );
});
