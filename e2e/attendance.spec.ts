import {
  buildSession,
  buildSessionsOn,
  buildThreeStudents,
} from "../test/builders";
import { expect, test } from "./support/fixtures";

const MONDAY_BLOCK = /^Noor Haddad, Monday/;

async function openWeek(app, dataset) {
  await app.seedRecords(dataset);
  await app.openTab("Attendance");
}

async function swipeLeft(page, y) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 320, y }],
  });
  for (let x = 300; x >= 100; x -= 20)
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x, y }],
    });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test("an empty slot opens a form preset with its day, time, the default length and the only student", async ({
  app,
}) => {
  await openWeek(app, { settings: { defaultDurationMin: 45 } });
  await app
    .getButton("New session on Tuesday, March 9")
    .click({ position: { x: 20, y: 2.6 * 64 } });
  await expect(app.getInput("Date")).toHaveValue("2027-03-09");
  await expect(app.getInput("Start time")).toHaveValue("10:30");
  await expect(app.getInput("Duration")).toHaveValue("45");
  await expect(app.getButton("Student: Noor Haddad")).toBeVisible();
});

test("without a student, the session form offers to add one and then continues", async ({
  app,
}) => {
  await app.openTab("Attendance");
  await app.tapButton("Add session");
  await app.tapButton("Add student");
  await app.submitForm({ "First name": "Mei" });
  await expect(app.getButton("Student: Mei")).toBeVisible();
});

test("saving a session without a student opens the student list", async ({
  app,
}) => {
  await openWeek(app, { students: buildThreeStudents() });
  await app.tapButton("Add session");
  await app.submitForm();
  await expect(app.dialog.getByRole("radio")).toHaveCount(3);
});

test("the session form mentions an overlap", async ({ app }) => {
  await openWeek(app, { sessions: [buildSession()] });
  await app.tapButton("Add session");
  await app.fillInputs({ Date: "2027-03-08", "Start time": "15:30" });
  await expect(
    app.getText("Overlaps with Noor Haddad (3:00 PM)."),
  ).toBeVisible();
});

test("a 15-minute session at 23:45 opens from its block", async ({ app }) => {
  await openWeek(app, {
    sessions: [buildSession({ startTime: "23:45", durationMin: 15 })],
  });
  await app.tapButton(MONDAY_BLOCK);
  await expect(app.getInput("Start time")).toHaveValue("23:45");
});

test.describe("touch gestures", () => {
  test.use({ hasTouch: true });

  test("a swipe on the day headings changes the week", async ({
    app,
    page,
  }) => {
    await app.openTab("Attendance");
    await swipeLeft(
      page,
      (await page.getByTestId("day-heading").first().boundingBox()).y + 20,
    );
    await expect(app.getText("Mar 15 – Mar 21")).toBeVisible();
  });

  test("a swipe on the columns scrolls them with their headings", async ({
    app,
    page,
  }) => {
    await app.openTab("Attendance");
    await swipeLeft(page, 500);
    await expect(
      page.getByTestId("day-heading").filter({ hasText: "Sun14" }),
    ).toBeInViewport({ ratio: 0.9 });
  });
});

test("copying a week with notes needs an answer about them", async ({
  app,
  page,
}) => {
  await openWeek(app, { sessions: [buildSession({ note: "Trial" })] });
  await app.copyWeek(1);
  await expect(page.getByRole("alert")).toContainText("Choose one of these.");
  await app.selectOption("Leave them out");
  await app.tapButton("Copy");
  await expect(app.notice).toContainText("1 created, 0 skipped");
});

test("Replace overwrites a marked session once its box is ticked", async ({
  app,
}) => {
  await openWeek(app, {
    sessions: [
      buildSession(),
      buildSession({ date: "2027-03-15", status: "attended" }),
    ],
  });
  await app.tapButton("Copy this week…");
  await app.selectOption("Replace");
  await app.toggleCheckbox(
    "Also replace 1 session that is already marked ($40.00 billed)",
  );
  await app.tapButton("Copy");
  await expect(app.notice).toContainText("4 created, 0 skipped");
});

test.describe("a calendar range in the future", () => {
  test.beforeEach(async ({ app, page }) => {
    await openWeek(app, { sessions: [buildSession({ date: "2027-04-05" })] });
    await app.tapButton("Calendar range");
    await app.submitForm({
      "Start date": "2027-04-07",
      "End date": "2027-04-12",
    });
    await expect(app.getText("Calendar range is on")).toBeVisible();
    await page.reload();
    await app.openTab("Attendance");
  });

  test("opens Day on its nearest date", async ({ app }) => {
    await app.selectOption("Day");
    await expect(app.getText("Wednesday, April 7")).toBeVisible();
  });

  test("stops the arrows at its ends", async ({ app }) => {
    await expect(app.getButton("Previous week")).toBeDisabled();
    await app.tapButton("Next week");
    await expect(app.getButton("Next week")).toBeDisabled();
  });

  test("counts the sessions that it hides", async ({ app }) => {
    await expect(app.getText("1 session hidden this week")).toBeVisible();
  });

  test("is cleared by Reset", async ({ app, page }) => {
    await app.tapButton("Reset");
    await expect(page.getByTestId("day-heading")).toHaveCount(7);
  });
});

test.describe("a weekly series", () => {
  test.beforeEach(({ app }) =>
    openWeek(app, {
      students: buildThreeStudents(),
      sessions: [
        ...buildSessionsOn(["2027-03-08", "2027-03-15", "2027-03-22"]),
        buildSession({ date: "2027-03-16", studentId: "teo" }),
      ],
    }),
  );

  test("moves with This and following", async ({ app }) => {
    await app.tapButton(MONDAY_BLOCK);
    await app.submitForm({ Date: "2027-03-09", "Start time": "17:00" });
    await expect(app.dialog).toContainText("2 later sessions");
    await app.tapButton("This and following");
    await app.tapButton("Next week");
    await expect(
      app.getButton("Noor Haddad, Tuesday, March 16, 5:00 PM, scheduled"),
    ).toBeVisible();
  });

  test("is deleted with This and following", async ({ app }) => {
    for (const name of [MONDAY_BLOCK, "Delete session", "This and following"])
      await app.tapButton(name);
    await expect(app.notice).toContainText("3 sessions deleted");
  });

  test("is cancelled by one student's time off", async ({ app }) => {
    await app.tapButton("Time off");
    await app.fillInputs({ To: "2027-03-31" });
    await app.selectStudent("Noor");
    await app.tapButton("Cancel 2 sessions");
    await expect(app.notice).toContainText("2 sessions cancelled");
  });
});
