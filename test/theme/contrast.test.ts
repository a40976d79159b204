import { DARK_THEME, LIGHT_THEME } from "../../src/theme/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_LARGE_TEXT_CONTRAST = 3;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds, minContrast = MIN_TEXT_CONTRAST) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((colorPair) => getContrastRatio(colorPair) < minContrast);
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("contrast in the %s theme", (_name, { colors, tones, gradients, childColors }) => {
  const screenSurfaces = [colors.background, colors.topTint, colors.sideTint, colors.card, colors.inset];

  it("is 4.5:1 for every text colour on every surface", () => {
    const foregrounds = [
      colors.text,
      colors.muted,
      ...Object.values(tones).map((tone) => tone.foreground),
      ...Object.values(childColors).map((childColor) => childColor.accent),
    ];

    expect(findLowContrastPairs(foregrounds, [...screenSurfaces, colors.raised])).toEqual([]);
  });

  it.each(Object.entries(tones))("is 4.5:1 on the %s tone", (_tone, { foreground, background }) => {
    expect(findLowContrastPairs([foreground, colors.text, colors.muted], [background])).toEqual([]);
  });

  it.each(Object.entries(childColors))("is 4.5:1 on the %s child tint", (_childColor, { accent, tint }) => {
    expect(findLowContrastPairs([accent, colors.text, colors.muted], [tint])).toEqual([]);
  });

  it("is 4.5:1 for white text on gradients and the tab badge", () => {
    const childGradientStops = Object.values(childColors).flatMap((childColor) => childColor.gradient);
    const backgrounds = [...gradients.brand, ...gradients.danger, ...childGradientStops, colors.badge];

    expect(findLowContrastPairs([colors.onGradient], backgrounds)).toEqual([]);
  });

  it("is 3:1 for the placeholder colour", () => {
    const backgrounds = [colors.background, colors.card];

    expect(findLowContrastPairs([colors.placeholder], backgrounds, MIN_LARGE_TEXT_CONTRAST)).toEqual([]);
  });
});
