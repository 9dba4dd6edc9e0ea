import { selectVoice } from "./select-voice";

function buildVoice(identifier: string, language: string, isEnhanced = false) {
  return { identifier, language, isEnhanced };
}

test("a voice of another accent is never substituted", () => {
  const voices = [buildVoice("american", "en-US"), buildVoice("australian", "en-AU")];

  expect(selectVoice(voices, "uk")).toBeNull();
});

test("an enhanced voice is preferred", () => {
  const voices = [buildVoice("compact", "en-GB"), buildVoice("enhanced", "en-GB", true)];

  expect(selectVoice(voices, "uk")?.identifier).toBe("enhanced");
});

test.each([
  ["en-us-x-sfg-local", "en-us-x-sfg-network"],
  ["com.apple.voice.compact.en-US.Samantha", "com.apple.speech.synthesis.voice.Bells"],
  ["com.apple.voice.compact.en-US.Samantha", "com.apple.eloquence.en-US.Grandpa"],
])("%s is preferred to %s", (expected, other) => {
  const voices = [buildVoice(other, "en-US", true), buildVoice(expected, "en-US")];

  expect(selectVoice(voices, "us")?.identifier).toBe(expected);
});
