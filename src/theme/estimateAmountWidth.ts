// Upper bounds of the glyph advances, in em, over the four app fonts.
const GLYPH_WIDTHS: readonly [glyphs: string, width: number][] = [
  [" \u00a0\u202f", 0.27],
  ["1.,'’IJrł", 0.43],
  ["235679FSkz", 0.65],
  ["48+−$£¥PR", 0.69],
  ["0", 0.72],
  ["€ACHKU", 0.79],
];
const FALLBACK_GLYPH_WIDTH = 1.05;

/** An upper bound of the rendered width of `text` at `fontSize`. */
export function estimateAmountWidth(text: string, fontSize: number): number {
  const widthInEm = Array.from(text).reduce((total, glyph) => total + getGlyphWidth(glyph), 0);
  return Math.ceil(widthInEm * fontSize);
}

function getGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(([glyphs]) => glyphs.includes(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH;
}
