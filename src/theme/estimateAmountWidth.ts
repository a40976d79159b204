// Upper bounds of the glyph advances, in em, over the four app fonts.
const GLYPH_WIDTHS: readonly [glyphs: string, width: number][] = [
  [" \u00a0\u202f", 0.3],
  ["1.,'’", 0.44],
  ["2356789", 0.66],
  ["04+−$£¥", 0.73],
  ["€", 0.84],
];
const FALLBACK_GLYPH_WIDTH = 1;

/** An upper bound of the rendered width of `text` at `fontSize`. */
export function estimateAmountWidth(text: string, fontSize: number): number {
  const widthInEm = Array.from(text).reduce((total, glyph) => total + getGlyphWidth(glyph), 0);
  return Math.ceil(widthInEm * fontSize);
}

function getGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(([glyphs]) => glyphs.includes(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH;
}
