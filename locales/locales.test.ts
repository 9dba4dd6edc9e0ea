import { en } from "./en";
import { zh } from "./zh";

function listMessages(node, path = "") {
  return typeof node === "string"
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}.${key}`));
}

/** Chinese has no singular form, so English's "_one" keys have no counterpart. */
function listParametersByKey(locale) {
  return Object.fromEntries(
    listMessages(locale)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, message]) => [key, new Set(message.match(/(?<={{)\w+/g))]),
  );
}

test("both languages have the same messages with the same parameters", () => {
  expect(listParametersByKey(zh)).toEqual(listParametersByKey(en));
});
