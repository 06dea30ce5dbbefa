import path from "node:path";

import { chromium, type Page } from "@playwright/test";

import { PALETTES } from "../src/theme/tokens";
import { LAUNCH_OPTIONS } from "./chromium";
import { serveBuild } from "./serveBuild";

const OUTPUT_PATH = path.join(__dirname, "../docs/screens.png");
const PHONE_SIZE = { width: 390, height: 844 };
const GAP = 16;

const SCENES = [
  { tabName: "Students", colorScheme: "light" },
  { tabName: "Attendance", colorScheme: "light" },
  { tabName: "Payments", colorScheme: "dark" },
  { tabName: "Earnings", colorScheme: "dark" },
] as const;

async function captureScenes(page: Page): Promise<Buffer[]> {
  const images: Buffer[] = [];
  for (const { tabName, colorScheme } of SCENES) {
    await page.emulateMedia({ colorScheme });
    await page.getByRole("tab", { name: tabName }).click();
    await page.waitForTimeout(1000);
    images.push(await page.screenshot());
  }
  return images;
}

async function generateScreenshot(): Promise<void> {
  const server = await serveBuild();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const appPage = await browser.newPage({
    viewport: PHONE_SIZE,
    locale: "en-US",
    timezoneId: "UTC",
  });
  await appPage.clock.setSystemTime("2027-01-07T16:10Z");
  await appPage.goto(`${server.url}/?sample`);
  const images = await captureScenes(appPage);

  const sheetPage = await browser.newPage({
    viewport: {
      width: images.length * (PHONE_SIZE.width + GAP) + GAP,
      height: PHONE_SIZE.height + 2 * GAP,
    },
  });
  await sheetPage.setContent(
    `<style>body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: ${PALETTES.light.outline} } img { border-radius: ${GAP}px }</style>` +
      images
        .map(
          (image) =>
            `<img src="data:image/png;base64,${image.toString("base64")}">`,
        )
        .join(""),
  );
  await sheetPage.screenshot({ path: OUTPUT_PATH });
  await browser.close();
  server.close();
}

void generateScreenshot();
