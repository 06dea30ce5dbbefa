import { buildPayment, buildSession, buildSessionsOn } from "../test/builders";
import { expect, test } from "./support/fixtures";

async function openDay(app, dataset) {
  await app.seedRecords(dataset);
  await app.openTab("Attendance");
  await app.selectOption("Day");
}

test.describe("started sessions", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.seedRecords({
      sessions: buildSessionsOn([
        "2027-03-07",
        "2027-03-08",
        "2027-03-09",
        "2027-03-10",
      ]),
      viewRange: { weekdays: [1, 2, 3] },
    });
    await page.reload();
  });

  test("are marked with 1 tap from launch", async ({ app }) => {
    await app.tapButton("Attended");
    await expect(app.getButton(/^Noor.*\$40\.00 due$/)).toBeVisible();
  });

  test("are marked one at a time by a double tap", async ({ app }) => {
    await app.getButton("Attended").dblclick({ delay: 60 });
    await expect(app.getButton("Attended")).toBeEnabled();
    await expect(app.getButton("2 to mark")).toBeVisible();
  });

  test("are all marked together, those outside the calendar range too", async ({
    app,
  }) => {
    await app.tapButton("3 to mark");
    await app.tapButton("Mark all attended");
    await expect(app.notice).toContainText("3 sessions marked attended");
  });
});

test("an attended session is paid with 1 tap and not offered again", async ({
  app,
}) => {
  await openDay(app, {
    sessions: buildSessionsOn(["2027-03-03", "2027-03-10"], {
      status: "attended",
    }),
  });
  await app.tapButton("Record $40.00 cash");
  await expect(app.getText("Paid $40.00 cash")).toBeVisible();
  await expect(app.getButton(/^Record/)).toHaveCount(0);
});

test("a balance is settled with 2 taps from Student Detail", async ({
  app,
}) => {
  await app.seedRecords({
    sessions: buildSessionsOn(["2027-03-01", "2027-03-08"], {
      status: "attended",
    }),
  });
  await app.openStudent("Noor");
  await app.tapButton("Add payment");
  await app.tapButton("Save");
  await expect(app.getGroup("Balance")).toContainText("Paid up");
});

test("the Day card shows the previous session's note", async ({ app }) => {
  await openDay(app, {
    sessions: [
      buildSession({ status: "attended", note: "Page 42" }),
      buildSession({ date: "2027-03-10" }),
    ],
  });
  await expect(app.getText("Last time: Page 42")).toBeVisible();
});

test("1 tap on the Day card starts today's note", async ({ app, page }) => {
  await openDay(app, { sessions: [buildSession({ date: "2027-03-10" })] });
  await app.tapButton("Add note");
  await expect(app.getInput("Note")).toBeFocused();
  await page.keyboard.type("Fractions");
  await app.submitForm();
  await expect(app.getButton("Fractions")).toBeVisible();
});

test("a student in credit shows how many sessions it covers", async ({
  app,
}) => {
  await app.seedRecords({
    sessions: buildSessionsOn(["2027-03-15", "2027-03-22", "2027-03-29"]),
    payments: [buildPayment({ amount: 9000 })],
  });
  await app.openStudent("Noor");
  await expect(app.getGroup("Balance")).toContainText(
    "Covers the next 2 sessions",
  );
});

test("on a short screen, the payment button stays clear of the notice", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 520 });
  await openDay(app, { sessions: [buildSession({ date: "2027-03-10" })] });
  await app.selectOption("Attended");
  await expect(app.getButton("Record $40.00 cash")).toBeInViewport({
    ratio: 1,
  });
  await expect(app.getButton("Undo")).toBeInViewport({ ratio: 1 });
});
