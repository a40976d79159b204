import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  timeout: 240_000,
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: "small", use: { viewport: { width: 320, height: 568 } } },
    { name: "tablet", use: { viewport: { width: 820, height: 1180 } }, grep: /@main/ },
  ],
});
