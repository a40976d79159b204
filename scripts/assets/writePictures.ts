import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { chromium } from "@playwright/test";
import playwrightConfig from "../../playwright.config";
import { AVATAR_PICTURES } from "./pictures/avatarPictures";
import { BACKDROP_PICTURES } from "./pictures/backdropPictures";
import { CHORE_PICTURES } from "./pictures/chorePictures";
import { MEDAL_PICTURES } from "./pictures/medalPictures";
import { VIEW_BOX_SIZE } from "./pictures/pictureDefinition";
import { serializeElement } from "./serializeSvg";

const OUTPUT_DIRECTORY = "assets/pictures";
const PICTURES = [...AVATAR_PICTURES, ...CHORE_PICTURES, ...MEDAL_PICTURES, ...BACKDROP_PICTURES];
const SVG_ATTRIBUTES = {
  xmlns: "http://www.w3.org/2000/svg",
  viewBox: `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`,
};

/** Runs in the browser, and returns WebP in base64. */
async function rasterizeSvg({ svg, quality }: { svg: string; quality: number }): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  return canvas.toDataURL("image/webp", quality).replace("data:image/webp;base64,", "");
}

async function writePictures(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const { name, sizePixels, quality, markup } of PICTURES) {
      const svg = serializeElement(
        "svg",
        { ...SVG_ATTRIBUTES, width: sizePixels, height: sizePixels },
        markup,
      );
      const outputPath = join(OUTPUT_DIRECTORY, `${name}.webp`);
      mkdirSync(dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, await page.evaluate(rasterizeSvg, { svg, quality }), "base64");
    }
  } finally {
    await browser.close();
  }
}

void writePictures();
