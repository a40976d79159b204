const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const UI_LAYERS = ["App.tsx", "navigation", "screens", "components", "hooks", "stores", "theme"];

/** For each directory of src/, the directories of src/ that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, "services", "repositories", "adapters"],
  repositories: [...UI_LAYERS, "services"],
  services: UI_LAYERS,
  stores: ["screens", "components", "repositories"],
  hooks: ["screens"],
  components: ["screens"],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: "Imports point one way: screens, hooks, services, repositories, domain.",
  })),
  {
    target: ["./src", "./index.ts"],
    from: ["./dev", "./test", "./scripts"],
    message: "The phone bundle holds no development or test code.",
  },
  {
    target: ["./src/*", "./src/!(adapters)/**", "./src/adapters/*", "./dev/**"],
    from: "./src/adapters/device",
    message: "Only index.ts imports device adapters. Use the interface from useAdapters().",
  },
];

const HERMES_MESSAGE = "Hermes does not implement it.";
const HERMES_MISSING_GLOBALS = [
  "Buffer",
  "FinalizationRegistry",
  "Iterator",
  "Temporal",
  "crypto",
  "document",
  "localStorage",
].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "throwIfAborted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RAW_TEXT_SYNTAX = [
  "JSXText[value=/\\S/]",
  "JSXExpressionContainer > :matches(Literal, TemplateLiteral)",
].map((childSelector) => ({
  selector: `JSXElement:not([openingElement.name.name=/Text$/]) > ${childSelector}`,
  message: "React Native rejects a string outside a text component, although the browser preview shows it.",
}));

const NETWORK_MESSAGE = "The page fetcher and the image download are the app's only network calls.";
const NETWORK_FILES = ["src/adapters/device/{createPageFetcher,devicePageFetcher,downloadImageFile}.ts"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"].map((name) => ({
  name,
  message: NETWORK_MESSAGE,
}));
const NETWORK_PROPERTIES = [
  ...NETWORK_GLOBALS.map(({ name }) => name),
  "downloadFileAsync",
  "createDownloadTask",
  "createUploadTask",
  "upload",
].map((property) => ({ property, message: NETWORK_MESSAGE }));
const NETWORK_IMPORTS = { regex: "^(axios|expo/fetch|expo-file-system/legacy)", message: NETWORK_MESSAGE };

const REACT_IMPORTS = {
  regex: "^@?(react|expo|zustand)",
  message: "Services, repositories and domain rules import no React or Expo.",
};

/** Forbids importing values, but not types, from the given directories of src/. */
function restrictValueImports(layers, message) {
  const pattern = { regex: `^(\\.\\./)+(${layers.join("|")})/`, allowTypeImports: true, message };
  return { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }] };
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "screenshots", "test-results"]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // axios, papaparse and pluralize document their functions as members of the default export.
      "import/no-named-as-default-member": "off",
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["index.ts", "src/**"],
    rules: {
      "no-restricted-globals": ["error", ...HERMES_MISSING_GLOBALS, ...NETWORK_GLOBALS],
      "no-restricted-imports": ["error", { patterns: [NETWORK_IMPORTS] }],
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES, ...NETWORK_PROPERTIES],
      "no-restricted-syntax": ["error", ...RAW_TEXT_SYNTAX],
    },
  },
  {
    files: NETWORK_FILES,
    rules: {
      "no-restricted-globals": ["error", ...HERMES_MISSING_GLOBALS],
      "no-restricted-imports": "off",
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ["src/{services,repositories,domain}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [NETWORK_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    files: ["src/{navigation,screens,hooks}/**/*.{ts,tsx}"],
    rules: restrictValueImports(["repositories"], "Call a service, which checks authorization."),
  },
  {
    files: ["src/components/**/*.{ts,tsx}"],
    rules: restrictValueImports(["services", "repositories"], "Components take data through props."),
  },
  {
    files: ["test/setup/**/*.js"],
    languageOptions: { globals: { jest: "readonly" } },
  },
]);
