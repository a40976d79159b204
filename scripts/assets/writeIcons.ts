import { join } from "node:path";
import { chromium } from "@playwright/test";
import playwrightConfig from "../../playwright.config";
import { ICON_VIEW_BOX_SIZE, ICONS } from "./iconDefinitions";
import { serializeElement } from "./serializeSvg";

const OUTPUT_DIRECTORY = "assets/images";
const SVG_ATTRIBUTES = {
  viewBox: `0 0 ${ICON_VIEW_BOX_SIZE} ${ICON_VIEW_BOX_SIZE}`,
  style: "position: fixed; inset: 0",
};

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    for (const { fileName, size, markup } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(serializeElement("svg", SVG_ATTRIBUTES, markup));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void writeIcons();
