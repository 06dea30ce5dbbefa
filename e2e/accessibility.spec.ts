import { AxeBuilder } from "@axe-core/playwright";

import { buildThreeStudents } from "../test/builders";
import { expect, test } from "./support/fixtures";
import {
  listClippedTexts,
  listSmallTouchTargets,
} from "./support/layoutChecks";
import { runScreenFlow, SCREEN_FLOWS } from "./support/screenCatalog";

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
  test.describe(flowName, () => {
    test.slow();

    for (const colorScheme of ["light", "dark"]) {
      test(`has no WCAG 2.1 A or AA violation in the ${colorScheme} theme`, async ({
        createApp,
        page,
      }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await runScreenFlow(
          visitScreens,
          createApp(page),
          "en",
          async (screenName) => {
            expect.soft(await listAxeViolations(page), screenName).toEqual([]);
          },
        );
      });
    }

    test("has touch targets of at least 48 dp", async ({ createApp, page }) => {
      await runScreenFlow(
        visitScreens,
        createApp(page),
        "en",
        async (screenName) => {
          expect
            .soft(await listSmallTouchTargets(page), screenName)
            .toEqual([]);
        },
      );
    });

    test.describe("in German at 320 wide", () => {
      test.use({ locale: "de-DE", viewport: { width: 320, height: 640 } });

      test("has no clipped text", async ({ createApp, page }) => {
        await page.emulateMedia({ reducedMotion: "reduce" });
        await runScreenFlow(
          visitScreens,
          createApp(page),
          "de",
          async (screenName) => {
            expect.soft(await listClippedTexts(page), screenName).toEqual([]);
          },
        );
      });
    });
  });
}

test("a dialog takes focus and returns it to its opener", async ({ app }) => {
  await app.seedRecords({ students: buildThreeStudents() });
  await app.tapButton("Add student");
  await expect(app.dialog.getByRole("heading")).toBeFocused();
  await app.tapButton("OK");
  await expect(app.getButton("Add student")).toBeFocused();
});

test("a language chosen in Settings holds after a restart", async ({
  app,
  page,
}) => {
  await app.openMoreItem("Settings");
  await app.selectOption("Deutsch");
  await expect(app.getText("Einstellungen")).toBeVisible();
  await page.reload();
  await expect(app.getText("Noch keine Schüler")).toBeVisible();
});
