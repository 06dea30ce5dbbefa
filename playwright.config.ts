import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
  },
});
