import { buildPickedFile } from "@/dev/fakes/fake-file-transfer";

import { MAX_ROW_COUNT, MAX_SIZE_BYTES } from "./limits";
import { parseWordList } from "./parse-word-list";
import { readTextFile } from "./read-text-file";

async function parseBytes(bytes: Uint8Array) {
  return parseWordList(await readTextFile(buildPickedFile(bytes)));
}

test.each([
  ["one word a line", "router\nnext hop"],
  ["CRLF and blank rows", "\r\nrouter\r\n\r\n  \r\nnext hop\r\n"],
  ["CR line ends", "router\rnext hop"],
  ["commas", "router,路由器\nnext hop,下一跳"],
  ["semicolons", "router;路由器\nnext hop;下一跳"],
  ["tabs", "router\t路由器\nnext hop\t下一跳"],
  ["quoted cells", '"router";"路由器; 网关"\n"next hop";"下一跳"'],
  ["a quoted line break", 'router,"路由器\nIP 网关"\nnext hop,下一跳'],
  ["an unmatched quote", '"router\nnext hop'],
  ["an English header", "Word,Meaning\nrouter,gateway\nnext hop,neighbour"],
  ["a Chinese header", "序号,分类,单词,释义\n1,IT,router,路由器\n2,IT,next hop,下一跳"],
  ["a header over one column", "Word\nrouter\nnext hop"],
  ["a title above the header", "Networks;;\n;;\nNo.;Term;Notes\n1;router;\n2;next hop;exam"],
  ["a title above unlabelled columns", "Networks\n\nrouter,路由器\nnext hop,下一跳"],
  ["a header of two rows", "Basics,Details\nWord,Meaning\nrouter,路由器\nnext hop,下一跳"],
  ["markup", "```text\n1. **router**\n<b>next hop</b>&nbsp;\n```"],
  ["a title alone", "My word list\nrouter\nnext hop"],
  ["a Chinese title", "IT 词汇表\nrouter\nnext hop"],
  ["Anki's directives", "#separator:tab\n#html:false\nrouter\t路由器\nnext hop\t下一跳"],
  ["a Markdown table", "| Word | Meaning |\n|---|---|\n| router | 路由器 |\n| next hop | 下一跳 |"],
  ["numbering", "1. router\n(2) next hop"],
  ["Chinese numbering", "1、router\n②next hop"],
  ["a column of numbers", "1,router,路由器\n2,next hop,下一跳"],
  ["bullets", "- router\n• next hop"],
  ["a gloss after the word", "router 路由器\nnext hop下一跳"],
  ["a gloss in brackets", "router（路由器）\nnext hop (下一跳)"],
  ["a gloss before the word", "路由器：router\n下一跳（next hop）"],
  ["phonetics and parts of speech", "router /ˈruːtə/ n. 路由器\nnext hop [nekst hɒp] n.&v. 下一跳"],
  ["a definition after a dash or colon", "router - a device\nnext hop: a neighbour"],
  ["further columns", "router,n.,路由器,IT,The router is on.\nnext hop,n.,IP 下一跳,IT,"],
  ["commas on one line", "router, next hop"],
  ["full-width commas", "router，next hop。"],
  ["glossed words on one line", "router 路由器；next hop 下一跳"],
  ["glossed words without separators", "router 路由器 next hop 下一跳"],
  ["pairs of columns", "router,路由器,next hop,下一跳"],
])("a list with %s reads as a clean one", (_, text) => {
  expect(parseWordList(text)).toEqual(["router", "next hop"]);
});

test("a list may mix its separators", () => {
  expect(parseWordList("router, port、cell\nbit；byte")).toEqual([
    "router",
    "port",
    "cell",
    "bit",
    "byte",
  ]);
});

test.each([
  "1,3-butadiene",
  "2,4,6-trinitrotoluene",
  "N,N-dimethylformamide",
  "benzo[a]pyrene",
  "TCP/IP",
  "C#",
  ".NET",
  "802.11n",
  "3D printing",
  "Roe v. Wade",
  "-ase",
  "term",
])("%s stays one term", (term) => {
  expect(parseWordList(`${term}\nrouter`)).toEqual([term, "router"]);
});

test("a quoted comma does not separate words", () => {
  expect(parseWordList('"1,3-butadiene",丁二烯')).toEqual(["1,3-butadiene"]);
});

test("a UTF-8 file with a byte order mark is read", async () => {
  expect(await parseBytes(Buffer.from("\ufeffrouter;路由器"))).toEqual(["router"]);
});

test.each([
  ["GBK", Buffer.concat([Buffer.from("router;"), Buffer.from("c2b7d3c9c6f7", "hex")])],
  ["UTF-16", Buffer.from("\ufeffrouter", "utf16le")],
  ["UTF-16 without a byte order mark", Buffer.from("router", "utf16le")],
])("a file in %s is refused as not UTF-8", async (_, bytes) => {
  await expect(parseBytes(bytes)).rejects.toThrow("notUtf8");
});

test("an oversized file is refused without being read", async () => {
  const file = { sizeBytes: MAX_SIZE_BYTES + 1, readBytes: jest.fn(), deleteCopy: jest.fn() };
  await expect(readTextFile(file)).rejects.toThrow("tooLarge");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([1, MAX_SIZE_BYTES + 1])("the copy of a %i-byte file is deleted", async (sizeBytes) => {
  const file = { ...buildPickedFile(Buffer.from("a")), sizeBytes, deleteCopy: jest.fn() };
  await Promise.allSettled([readTextFile(file)]);
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test("the header does not count towards the row limit", () => {
  const text = "word,meaning\n" + "router,路由器\n".repeat(MAX_ROW_COUNT);
  expect(parseWordList(text)).toHaveLength(MAX_ROW_COUNT);
});

test.each([
  ["too many rows", "tooManyRows", "router\n".repeat(MAX_ROW_COUNT + 1)],
  ["too many words on a line", "tooManyRows", "router,".repeat(MAX_ROW_COUNT + 1)],
  ["too many bytes", "tooLarge", "路".repeat(MAX_SIZE_BYTES / 2)],
  ["no English", "noWords", "路由器\n123"],
  ["no content", "noWords", ""],
])("text with %s is refused as %s", (_, reason, text) => {
  expect(() => parseWordList(text)).toThrow(reason);
});
