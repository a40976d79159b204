/** Packages that publish ES modules or untranspiled source, matched by name prefix. */
const TRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gluestack-ui",
  "@shopify/flash-list",
  "htmlparser2",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
];

/** Tests of code that imports no React Native, which start faster without its preset. */
const NODE_TESTS =
  "/test/(domain|repositories|services|scripts|text)/|/test/adapters/(sqlJs|\\w*[pP]ageFetcher)";

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  setupFiles: ["<rootDir>/test/setup/hermesIntl.js", "<rootDir>/test/setup/sqlJs.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
  ],
};

const reactNativeOptions = {
  ...sharedOptions,
  // Presses and animations take no real time, and a toast's timeout does not outlive its test file.
  fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask"] },
  setupFilesAfterEnv: ["<rootDir>/test/setup/nativeLibraries.js"],
};

/** @type {import("jest").Config} */
module.exports = {
  // The first render in a test file also transpiles the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "Node",
      testRegex: `(${NODE_TESTS}).*\\.test\\.ts$`,
    },
    {
      ...reactNativeOptions,
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
      testPathIgnorePatterns: [NODE_TESTS],
    },
    {
      ...reactNativeOptions,
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/test/acceptance/**/*.test.ts?(x)", "<rootDir>/test/**/*.platform.test.ts?(x)"],
    },
  ],
};
