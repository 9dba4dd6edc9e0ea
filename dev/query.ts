// Runs the app's search code over built packs. Reads one JSON string a line and prints one JSON
// result a line:  echo '"netw?rk"' | npm run -s query [-- --packs DIRECTORY]

import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { DEVELOPMENT_PACK_DIRECTORY, openNewestPacks } from "./node/pack-directory";
import { runCommand } from "./node/run-command";
import { runQuery } from "./node/run-query";

function parseQuery(line: string): string {
  const query: unknown = JSON.parse(line);
  if (typeof query !== "string") {
    throw new Error(`Expected a JSON string on each line; received ${line}`);
  }
  return query;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { packs: { type: "string", default: DEVELOPMENT_PACK_DIRECTORY } },
  });
  const packs = await openNewestPacks(values.packs);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== "") {
      console.log(JSON.stringify(await runQuery(packs, parseQuery(line))));
    }
  }
});
