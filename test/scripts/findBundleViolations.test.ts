import { findBundleViolations } from "../../scripts/phoneExport/findBundleViolations";

const VALID_BUNDLE = {
  sizeBytes: 4_500_000,
  modulePaths: ["/index.ts", "/src/App.tsx", "/node_modules/example/dev/index.js"],
  fontNames: ["Inter_400Regular", "Ionicons"],
};

describe("findBundleViolations", () => {
  it("accepts a bundle at the size limit", () => {
    expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
  });

  it.each([
    ["sizeBytes 4500001 exceeds 4500000", { sizeBytes: 4_500_001 }],
    ["module /dev/demoPin.ts is development code", { modulePaths: ["/index.ts", "/dev/demoPin.ts"] }],
    ["module /test/FakeClock.ts is development code", { modulePaths: ["/index.ts", "/test/FakeClock.ts"] }],
    ["font MaterialIcons is not in ALLOWED_FONT_NAMES", { fontNames: ["MaterialIcons"] }],
    ["modulePaths does not include /index.ts", { modulePaths: ["index.ts"] }],
  ])("reports that %s", (expectedViolation, overrides) => {
    expect(findBundleViolations({ ...VALID_BUNDLE, ...overrides })).toEqual([expectedViolation]);
  });
});
