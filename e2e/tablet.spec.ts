import { buildSessionsOn, buildThreeStudents } from "../test/builders";
import { expect, test } from "./support/fixtures";

const PORTRAIT = { width: 600, height: 960 };
const LANDSCAPE = { width: 960, height: 600 };

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ app }) =>
  app.seedRecords({
    students: buildThreeStudents(),
    sessions: buildSessionsOn(["2027-03-11", "2027-03-11", "2027-03-11"]),
  }),
);

for (const viewport of [PORTRAIT, LANDSCAPE]) {
  test(`all seven days fit at ${viewport.width} wide, with a triple overlap`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.openTab("Attendance");
    await expect(page.getByTestId("day-heading")).toHaveCount(7);
    expect(
      await page
        .getByTestId("day-columns")
        .evaluate((columns) => columns.scrollWidth - columns.clientWidth),
    ).toBe(0);
  });
}

test("Students shows the list beside the detail", async ({ app, page }) => {
  await app.openStudent("Teo");
  await expect(
    page.getByRole("heading", { name: "Teo Okafor" }),
  ).toBeInViewport();
  await expect(app.getButton(/^Noor/)).toBeInViewport();
});

test("Earnings shows its charts side by side", async ({ app }) => {
  await app.openTab("Earnings");
  const getTop = async (text) => (await app.getText(text).boundingBox()).y;
  expect(await getTop("By student")).toBe(await getTop("Weekly income"));
});

test("rotating keeps typed text", async ({ app, page }) => {
  await app.tapButton("Edit");
  await app.fillInputs({ Notes: "Half a thought" });
  await page.setViewportSize(PORTRAIT);
  await expect(app.getInput("Notes")).toHaveValue("Half a thought");
});
