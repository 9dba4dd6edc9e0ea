import { fieldStyles, getFieldAppearance } from "./field-appearance";
import { palettes } from "./palette";

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hex) {
  return hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

function blendChannels(hex, backdropHex) {
  const [red, green, blue, alpha = 1] = parseChannels(hex);
  const backdrop = parseChannels(backdropHex);
  return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(["light", "dark"])("%s palette", (scheme) => {
  const palette = palettes[scheme];

  function computeContrast(...colors) {
    const luminances = colors.map((hex) => computeLuminance(blendChannels(hex, palette.surface)));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  const textOnNeutralPairs = [
    "text",
    "secondaryText",
    "accent",
    "error",
    "warning",
    "success",
  ].flatMap((text) => ["page", "surface", "inset"].map((background) => [text, background]));

  test.each([
    ...textOnNeutralPairs,
    ["onAccentFill", "accentFill"],
    ["accent", "accentTint"],
    ["error", "errorTint"],
    ["warning", "warningTint"],
    ["inverseText", "inverseSurface"],
    ["inverseAccent", "inverseSurface"],
  ])("%s is readable on %s", (text, background) => {
    expect(computeContrast(palette[text], palette[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  describe.each([...Object.keys(fieldStyles), "unknown"])("the color of field %s", (fieldId) => {
    const { color, tint } = getFieldAppearance(fieldId, scheme);

    test("is readable on the page", () => {
      expect(computeContrast(color, palette.page)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    test("is readable on its tint", () => {
      expect(computeContrast(color, tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });
  });
});
