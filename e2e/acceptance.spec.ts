import { parse } from "csv-parse/sync";

import {
  buildPayment,
  buildSession,
  buildSessionsOn,
  buildThreeStudents,
} from "../test/builders";
import { PHOTO_BASE64, VERSION_1_BACKUP } from "../test/fixtures";
import { expect, test } from "./support/fixtures";

test("1: a fresh install shows the empty state and 0 / 3", async ({ app }) => {
  await expect(app.getText("No students yet")).toBeVisible();
  await expect(app.getText("0 / 3")).toBeVisible();
});

test("2: with 3 active students, + shows the limit notice and no form", async ({
  app,
}) => {
  await app.seedRecords({ students: buildThreeStudents() });
  await app.tapButton("Add student");
  await expect(app.dialog).toContainText(
    "The free version holds up to 3 active students. Mark one inactive first.",
  );
  await expect(app.getInput("First name")).toHaveCount(0);
});

test("3: marking one of 3 inactive makes room for a new student", async ({
  app,
}) => {
  await app.seedRecords({ students: buildThreeStudents() });
  await app.openStudent("Teo");
  await app.tapButton("Mark inactive");
  await expect(app.getButton("Reactivate")).toBeVisible();
  await app.tapButton("Back");
  await app.addStudent({ "First name": "Mei" });
  await app.tapButton("Back");
  await expect(app.getButton(/^Mei/)).toBeVisible();
  await app.tapButton(/^Inactive students/);
  await expect(app.getButton(/^Teo Okafor/)).toBeVisible();
});

test.describe("with 2 sessions in the week", () => {
  test.beforeEach(async ({ app }) => {
    await app.seedRecords({
      sessions: buildSessionsOn(["2027-03-08", "2027-03-11"]),
    });
    await app.openTab("Attendance");
    await app.copyWeek(3);
  });

  test("4: copying it for 3 weeks creates 6 scheduled sessions", async ({
    app,
  }) => {
    await expect(app.notice).toContainText("6 created, 0 skipped");
    for (const monday of ["March 15", "March 22", "March 29"]) {
      await app.tapButton("Next week");
      await expect(
        app.getButton(`Noor Haddad, Monday, ${monday}, 3:00 PM, scheduled`),
      ).toBeVisible();
      await expect(app.getButton(/, scheduled$/)).toHaveCount(2);
    }
  });

  test("5: copying it again with Skip creates none", async ({ app }) => {
    await app.copyWeek(3);
    await expect(app.notice).toContainText("0 created, 6 skipped");
  });
});

test("6: 90 attended minutes at 60.00 per hour leave 90.00 due", async ({
  app,
}) => {
  await app.tapButton("Add student");
  await app.selectOption("Per hour");
  await app.submitForm({ "First name": "Noor", "Default rate": "60.00" });
  await app.tapButton("Add session");
  await app.selectOption("Attended");
  await app.submitForm({ Duration: "90" });
  await expect(app.getGroup("Balance")).toContainText("Balance due$90.00");
});

test("7: payments of 20 last week and 50 and 30 this week show as 20, then 80", async ({
  app,
  page,
}) => {
  await app.seedRecords({
    payments: [
      buildPayment({ date: "2027-03-03", amount: 2000 }),
      buildPayment({ amount: 5000 }),
      buildPayment({ amount: 3000 }),
    ],
  });
  await app.openTab("Earnings");
  await app.selectOption("Week");
  await expect(app.getGroup("Received")).toContainText("$80.00");
  await expect(
    page.getByRole("img", { name: /Mar 1: \$20\.00; Mar 8: \$80\.00$/ }),
  ).toBeVisible();
});

test("8: a calendar range of Monday to Friday shows 5 columns", async ({
  app,
  page,
}) => {
  await app.openTab("Attendance");
  await app.tapButton("Calendar range");
  await app.toggleCheckbox("Saturday");
  await app.toggleCheckbox("Sunday");
  await app.submitForm();
  await expect(page.getByTestId("day-heading")).toHaveText([
    "Mon8",
    "Tue9",
    "Wed10",
    "Thu11",
    "Fri12",
  ]);
});

test("9: SMS parents opens one draft for 2 of 3 students", async ({ app }) => {
  await app.seedRecords({
    students: buildThreeStudents(
      { parentPhone: "555-0111" },
      { parentPhone: "555-0147" },
    ),
  });
  await app.tapButton("Select students");
  await app.tapButton("Select all");
  await app.tapButton("SMS parents");
  await expect(app.getDraftField("To")).toHaveText("555-0147, 555-0111");
  await app.tapButton("Close");
  await expect(app.getText("2 of 3 have a parent phone")).toBeVisible();
});

test("10: an export restores every record and photo in a new profile", async ({
  app,
  browser,
  createApp,
}) => {
  await app.restoreFile(VERSION_1_BACKUP);
  await app.openTab("More");
  const { name, bytes } = await app.downloadFile(/^Export database/);
  expect(name).toMatch(/^students-backup-20270310-12\d\d\.json$/);

  const reinstalledApp = createApp(await browser.newPage());
  await reinstalledApp.open();
  await reinstalledApp.openTab("More");
  await reinstalledApp.chooseFile(/^Import database/, bytes);
  await reinstalledApp.tapButton("Replace all data");
  await expect(reinstalledApp.notice).toHaveText("Backup imported");
  await reinstalledApp.page.reload();
  await expect(
    reinstalledApp.page.getByTestId("student-photo").locator("img"),
  ).toHaveJSProperty("naturalWidth", 96);

  const original = JSON.parse(VERSION_1_BACKUP);
  const omitLocalFields = ({ photoPath, ...student }) =>
    Object.fromEntries(
      Object.entries(student).filter(([, value]) => value !== null),
    );
  const restored = await reinstalledApp.exportRecords();
  expect(restored.students.map(omitLocalFields)).toEqual(
    original.students.map(omitLocalFields),
  );
  for (const field of ["sessions", "payments", "settings", "viewRange"])
    expect(restored[field]).toEqual(original[field]);
  expect(restored.photos).toEqual([
    { studentId: original.students[0].id, base64Jpeg: PHOTO_BASE64 },
  ]);
  await reinstalledApp.page.close();
});

test("11: a text file is refused and changes nothing", async ({
  app,
  page,
}) => {
  await app.restoreFile(VERSION_1_BACKUP);
  const expected = {
    ...(await app.exportRecords()),
    exportedAt: expect.any(String),
  };
  await app.chooseFile(/^Import database/, "Shopping list", {
    name: "notes.txt",
    mimeType: "text/plain",
  });
  await expect(app.dialog).toContainText("This file is not a valid backup");
  await page.reload();
  expect(await app.exportRecords()).toEqual(expected);
});

test("12: the spreadsheet has the schedule columns", async ({ app }) => {
  await app.seedRecords({ sessions: [buildSession()] });
  await app.openMoreItem("Export spreadsheet");
  const { bytes } = await app.downloadFile("Share");
  expect(parse(bytes, { bom: true, to: 2 })).toEqual([
    ["Date", "Day", "Time", "Student", "Duration", "Status"],
    ["2027-03-08", "Monday", "15:00", "Noor Haddad", "60", "Scheduled"],
  ]);
});
