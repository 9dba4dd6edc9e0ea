// Writes the licences of the production dependencies for the "Open-source licences" screen.
import { init } from "license-checker-rseidelsohn";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

const OUTPUT_PATH = "assets/licences.json";

/** license-checker reports the README of a package that has no licence file. */
function readLicenceText(filePath) {
  if (filePath === undefined || /^readme/i.test(path.basename(filePath))) return null;
  return unwrapParagraphs(readFileSync(filePath, "utf8"));
}

/** Removes hard line wraps, so that paragraphs reflow to the screen's width. */
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replaceAll(/\s+/g, " ")).join("\n\n");
}

const report = await promisify(init)({
  start: ".",
  production: true,
  nopeer: true,
  excludePrivatePackages: true,
});
const dependencies = Object.entries(report).map(([id, { licenses, licenseFile }]) => ({
  id,
  name: id.slice(0, id.lastIndexOf("@")),
  version: id.slice(id.lastIndexOf("@") + 1),
  licence: [licenses].flat().join(", "),
  text: readLicenceText(licenseFile),
}));

const texts = [...new Set(dependencies.flatMap(({ text }) => text ?? []))];
const packages = dependencies.map(({ text, ...dependency }) => ({
  ...dependency,
  textIndex: text === null ? null : texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
