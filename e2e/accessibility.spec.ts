import { buildThreeStudents } from "../test/builders";
import {
  listAxeViolations,
  listClippedTexts,
  listSmallTouchTargets,
} from "./support/audits";
import { expect, test } from "./support/fixtures";
import { runScreenFlow, SCREEN_FLOWS } from "./support/screenCatalog";

const AUDITS = [
  {
    name: "no WCAG 2.1 A or AA violation in the light theme",
    listProblems: listAxeViolations,
    options: { colorScheme: "light" },
  },
  {
    name: "no WCAG 2.1 A or AA violation in the dark theme",
    listProblems: listAxeViolations,
    options: { colorScheme: "dark" },
  },
  { name: "no touch target under 48 dp", listProblems: listSmallTouchTargets },
  {
    name: "no clipped text at 200% text size",
    listProblems: listClippedTexts,
    fontSize: "200%",
  },
  {
    name: "no clipped text in German at 320 wide",
    listProblems: listClippedTexts,
    language: "de",
    options: { locale: "de-DE", viewport: { width: 320, height: 640 } },
  },
];

for (const {
  name,
  listProblems,
  options,
  language = "en",
  fontSize = "100%",
} of AUDITS) {
  test.describe(name, () => {
    test.use({ contextOptions: { reducedMotion: "reduce" }, ...options });
    test.slow();

    for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
      test(flowName, async ({ createApp, page }) => {
        await page.addInitScript(
          (size) =>
            addEventListener(
              "DOMContentLoaded",
              () => (document.documentElement.style.fontSize = size),
            ),
          fontSize,
        );
        await runScreenFlow(
          visitScreens,
          createApp(page),
          language,
          async (screenName) => {
            expect.soft(await listProblems(page), screenName).toEqual([]);
          },
        );
      });
    }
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
