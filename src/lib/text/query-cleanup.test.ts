import { cleanQuery } from "./query-cleanup";

test.each([
  ["“latency”,", "latency"],
  ["• `latency`", "latency"],
  ["latency[3, 7–9].", "latency"],
  ["latency (Smith et al., 2020).", "latency"],
  ["latency²,³", "latency"],
  ["latency.12", "latency"],
  ["(a) latency", "latency"],
  ["eigenvector(s)", "eigenvector"],
  ["Java™", "Java"],
  ["learning_rate", "learning rate"],
  ["(.NET)", ".NET"],
  ["C++,", "C++"],
])("%s is cleaned to %s", (query, expected) => {
  expect(cleanQuery(query)).toBe(expected);
});

test.each(["C#", "CO₂", "base64", "netw?rk*", "TCP/IP"])("%s is unchanged", (query) => {
  expect(cleanQuery(query)).toBe(query);
});
