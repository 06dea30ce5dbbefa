import { expect, test as base } from "@playwright/test";

import { serveBuild } from "../../scripts/serveBuild";
import { AppDriver, DEFAULT_INSTANT } from "./AppDriver";

export { expect };

export const test = base.extend({
  instant: [DEFAULT_INSTANT, { option: true }],

  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],

  /** Returns a driver factory. Any console error or external request of its pages fails the test. */
  createApp: async ({ serverUrl }, provide) => {
    const violations = [];
    await provide((page) => {
      page.on("pageerror", (error) =>
        violations.push(`Uncaught error: ${error.stack}`),
      );
      page.on("console", (message) => {
        if (message.type() === "error")
          violations.push(`Console error: ${message.text()}`);
      });
      page.on("request", (request) => {
        const isLocal = [serverUrl, "blob:", "data:"].some((prefix) =>
          request.url().startsWith(prefix),
        );
        if (!isLocal) violations.push(`External request: ${request.url()}`);
      });
      return new AppDriver(page, serverUrl);
    });
    expect(violations).toEqual([]);
  },

  /** A fresh install, already open. */
  app: async ({ createApp, instant, page }, provide) => {
    const app = createApp(page);
    await app.open({ instant });
    await provide(app);
  },
});
