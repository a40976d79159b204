// Android replaces a runtime-loaded font with the system font when fontWeight is set.
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
} as const;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  hero: { fontFamily: extraBold, fontSize: 60, lineHeight: 72 },
  display: { fontFamily: extraBold, fontSize: 46, lineHeight: 56 },
  largeTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  smallButton: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  key: { fontFamily: bold, fontSize: 26, lineHeight: 32 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Body text doubles. Titles, already large, grow less, as they do in both platforms' own type scales. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize > TYPOGRAPHY.heading.fontSize ? 1.5 : 2;
}
