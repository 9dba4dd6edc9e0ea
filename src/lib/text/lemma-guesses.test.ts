import { guessLemmas, guessSingulars } from "./lemma-guesses";

test.each([
  ["hypervisors", "hypervisor"],
  ["GPUs", "GPU"],
  ["mutexes", "mutex"],
  ["proxies", "proxy"],
  ["router’s", "router"],
  ["containerized", "containerize"],
  ["sharding", "shard"],
  ["debugged", "debug"],
  ["minified", "minify"],
])("%s could be a form of %s", (word, expected) => {
  expect(guessLemmas(word)).toContain(expected);
});

test.each(["bus", "adress", "dependencys"])("%s is no regular plural", (word) => {
  expect(guessSingulars(word)).toEqual([]);
});
