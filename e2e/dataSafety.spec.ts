import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "../scripts/chromium";
import { buildPayment, buildSession } from "../test/builders";
import { expect, test } from "./support/fixtures";

const UNDOABLE_CHANGES = [
  { name: "a status change", tab: "Students", buttons: ["Attended"] },
  {
    name: "a deleted session",
    tab: "Attendance",
    buttons: [/Monday.*scheduled/, "Delete session"],
  },
  {
    name: "an edited session",
    tab: "Attendance",
    buttons: [/Monday.*scheduled/],
    inputs: { Duration: "30" },
  },
  {
    name: "a copied week",
    tab: "Attendance",
    buttons: ["Copy this week…", "Copy"],
  },
  {
    name: "a deleted payment",
    tab: "Payments",
    buttons: [/Cash/, "Delete payment"],
  },
  {
    name: "an edited payment",
    tab: "Payments",
    buttons: [/Cash/],
    inputs: { Amount: "1" },
  },
  {
    name: "Mark inactive",
    tab: "Students",
    buttons: [/^Noor/, "Mark inactive", "Delete 1 session", "Back"],
  },
];

for (const { name, tab, buttons, inputs } of UNDOABLE_CHANGES) {
  test(`Undo reverts ${name}`, async ({ app }) => {
    await app.seedRecords({
      sessions: [buildSession(), buildSession({ date: "2027-03-12" })],
      payments: [buildPayment()],
    });
    const expected = {
      ...(await app.exportRecords()),
      exportedAt: expect.any(String),
    };
    await app.openTab(tab);
    for (const buttonName of buttons) await app.tapButton(buttonName);
    if (inputs) await app.submitForm(inputs);
    await app.tapButton("Undo");
    await expect(app.notice).toHaveText("Change undone");
    expect(await app.exportRecords()).toEqual(expected);
  });
}

test.describe("a deleted student's safety copy", () => {
  test.beforeEach(async ({ app }) => {
    await app.seedRecords({
      sessions: [buildSession()],
      payments: [buildPayment()],
    });
    for (const name of [/^Noor/, "Edit", "Delete student"])
      await app.tapButton(name);
    await expect(app.dialog).toContainText("1 session and $40.00 in payments");
    await app.tapButton("Delete student");
    await expect(app.getText("No students yet")).toBeVisible();
    await app.openMoreItem("Safety copies");
    await app.tapButton(
      /^Before deleting a student Mar 10, 2027.*1\sstudent · 1\ssession · 1\spayment/,
    );
  });

  test("can be restored", async ({ app, page }) => {
    await app.tapButton("Restore");
    await app.tapButton("Replace all data");
    await expect(app.notice).toHaveText("Backup imported");
    await page.reload();
    await expect(app.getButton(/^Noor.*\$40\.00 credit$/)).toBeVisible();
  });

  test("can be deleted", async ({ app }) => {
    await app.tapButton("Delete copy");
    await app.tapButton("Delete copy for good");
    await expect(app.notice).toHaveText("Copy deleted");
    await expect(app.getButton(/^Before deleting a student/)).toHaveCount(0);
  });
});

test("leaving a changed form asks first", async ({ app }) => {
  await app.tapButton("Add student");
  await app.fillInputs({ "First name": "Noor" });
  await app.tapButton("Back");
  await app.tapButton("Keep editing");
  await expect(app.getInput("First name")).toHaveValue("Noor");
});

for (const buttonName of ["Export", "Dismiss reminder"]) {
  test(`the reminder about a change of 31 days ago ends with ${buttonName}`, async ({
    app,
  }) => {
    await app.addStudent({ "First name": "Noor" });
    await app.open({ instant: "2027-04-10T12:00:00-04:00" });
    await app.tapButton(buttonName);
    await expect(
      app.getText("Changes from over 30 days ago are in no export."),
    ).toHaveCount(0);
  });
}

test("More shows the age of the last export", async ({ app }) => {
  await app.exportRecords();
  await expect(app.getButton(/Last exported today/)).toBeVisible();
  await app.open({ instant: "2027-03-22T12:00:00-04:00" });
  await app.openTab("More");
  await expect(app.getButton(/Last exported 12 days ago/)).toBeVisible();
});

test("today moves on at midnight", async ({ app, page }) => {
  await app.seedRecords({ sessions: [buildSession({ date: "2027-03-11" })] });
  await page.clock.fastForward("12:00:00");
  await expect(app.getText("Next: Today, 3:00 PM")).toBeVisible();
});

test("records survive a browser restart", async ({ createApp }, testInfo) => {
  async function runInProfile(task) {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath("profile"),
      LAUNCH_OPTIONS,
    );
    const app = createApp(await context.newPage());
    await app.open();
    await task(app);
    await context.close();
  }
  await runInProfile((app) => app.addStudent({ "First name": "Noor" }));
  await runInProfile((app) => expect(app.getButton(/^Noor/)).toBeVisible());
});
