// Fails unless the export in the given directory has two phone bundles without development code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const [exportDirectory = "dist"] = process.argv.slice(2);

for (const platform of ["ios", "android"]) {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => readSourcePaths(path.join(directory, name)));

  assert(sources.includes("/index.ts"), `The ${platform} source map does not list /index.ts`);
  const developmentSources = sources.filter((source) => /^\/(dev|e2e|benchmarks)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function readSourcePaths(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] }).sources;
}
