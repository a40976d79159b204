const MAX_BUNDLE_BYTES = 4_500_000;
const DEVELOPMENT_MODULE = /^\/(dev|test|scripts|node_modules\/(sql\.js|lottie-web|react-native-web))\//;
const ALLOWED_FONT_NAMES = [
  "Inter_400Regular",
  "Inter_600SemiBold",
  "PlusJakartaSans_700Bold",
  "PlusJakartaSans_800ExtraBold",
  "Ionicons",
];

export interface ExportedBundle {
  sizeBytes: number;
  /** From the project root, such as `/src/App.tsx`. */
  modulePaths: string[];
  fontNames: string[];
}

export function findBundleViolations({ sizeBytes, modulePaths, fontNames }: ExportedBundle): string[] {
  const violations = [
    ...modulePaths
      .filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath))
      .map((modulePath) => `module ${modulePath} is development code`),
    ...fontNames
      .filter((fontName) => !ALLOWED_FONT_NAMES.includes(fontName))
      .map((fontName) => `font ${fontName} is not in ALLOWED_FONT_NAMES`),
  ];
  if (sizeBytes > MAX_BUNDLE_BYTES) violations.push(`sizeBytes ${sizeBytes} exceeds ${MAX_BUNDLE_BYTES}`);
  // If the source map's path format changed, DEVELOPMENT_MODULE would match nothing.
  if (!modulePaths.includes("/index.ts")) violations.push("modulePaths does not include /index.ts");
  return violations;
}
