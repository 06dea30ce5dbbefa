import { readFile } from "node:fs/promises";
import path from "node:path";

import { chromium } from "@playwright/test";

import { PALETTES } from "../src/theme/tokens";
import { LAUNCH_OPTIONS } from "./chromium";

const ASSET_DIRECTORY = path.join(__dirname, "../assets");

const VARIANTS = [
  // iOS rounds the corners itself and rejects transparency.
  { fileName: "icon.png", size: 1024, css: "#slate { rx: 0 }" },
  // Android crops an adaptive icon to a centred shape and draws the background itself.
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    css: "#slate { display: none } svg { scale: 0.66 }",
  },
  // Android 12 masks the splash image with a circle.
  { fileName: "splash-light.png", size: 512, css: "svg { scale: 0.8 }" },
  {
    fileName: "splash-dark.png",
    size: 512,
    css: `svg { scale: 0.8; overflow: visible } #slate { stroke: ${PALETTES.dark.line} }`,
  },
  { fileName: "favicon.png", size: 64, css: "" },
];

async function generateIcons(): Promise<void> {
  const mark = await readFile(path.join(ASSET_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { fileName, size, css } of VARIANTS) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
