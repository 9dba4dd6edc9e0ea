import { resolveLanguage } from "./language";

function buildLocales(...languageCodes) {
  return languageCodes.map((languageCode) => ({ languageCode }));
}

test("the setting overrides the device language", () => {
  expect(resolveLanguage("en", buildLocales("zh"))).toBe("en");
});

test("the system setting takes the first device language that the app has", () => {
  expect(resolveLanguage("system", buildLocales("de", "zh", "en"))).toBe("zh");
});

test("the system setting gives English when the app has none of the device languages", () => {
  expect(resolveLanguage("system", buildLocales("de", null))).toBe("en");
});
