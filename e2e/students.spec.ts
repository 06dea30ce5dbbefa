import {
  buildInactiveStudent,
  buildPayment,
  buildSession,
  buildSessionsOn,
  buildThreeStudents,
} from "../test/builders";
import { expect, test } from "./support/fixtures";

test("search ignores case and accents", async ({ app }) => {
  await app.seedRecords({ students: buildThreeStudents() });
  await app.fillInputs({ "Search students": "ELODIE" });
  await expect(app.getButton(/per session/)).toHaveText([/Élodie Marchand/]);
});

test("an invalid field shows its error, takes focus and keeps its text", async ({
  app,
  page,
}) => {
  await app.tapButton("Add student");
  await app.submitForm({ "First name": "Noor", "Parent email": "rana" });
  await expect(page.getByRole("alert")).toContainText("Enter one address");
  await expect(app.getInput("Parent email")).toBeFocused();
  await expect(app.getInput("Parent email")).toHaveValue("rana");
});

for (const [answer, expectedBalance] of [
  ["Apply from this date", "Paid up"],
  ["Correct all sessions", "$5.00"],
]) {
  test(`a raised rate with "${answer}" gives ${expectedBalance}`, async ({
    app,
  }) => {
    await app.seedRecords({
      sessions: [buildSession({ status: "attended" })],
      payments: [buildPayment()],
    });
    await app.openStudent("Noor");
    await app.tapButton("Edit");
    await app.submitForm({ "Default rate": "45" });
    await expect(app.dialog).toContainText(`Balance: ${expectedBalance}`);
    await app.tapButton(answer);
    await expect(app.getGroup("Balance")).toContainText(expectedBalance);
  });
}

for (const [answer, expectedCount] of [
  ["Keep the sessions", 3],
  ["Delete 2 sessions", 1],
]) {
  test(`Mark inactive with "${answer}" leaves ${expectedCount}`, async ({
    app,
  }) => {
    await app.seedRecords({
      sessions: buildSessionsOn(["2027-03-08", "2027-03-15", "2027-03-22"]),
    });
    await app.openStudent("Noor");
    await app.tapButton("Mark inactive");
    await app.tapButton(answer);
    await expect(app.notice).toContainText("Noor marked inactive");
    await expect(app.getButton(/Scheduled · 60 min/)).toHaveCount(
      expectedCount,
    );
  });
}

test.describe("inactive students", () => {
  test.beforeEach(async ({ app }) => {
    const mei = buildInactiveStudent({
      id: "mei",
      firstName: "Mei",
      inactiveSince: "2027-02-01",
    });
    await app.seedRecords({
      students: [...buildThreeStudents(), buildInactiveStudent(), mei],
    });
    await app.tapButton(/^Inactive students/);
  });

  test("are filtered by the date they became inactive", async ({ app }) => {
    await app.fillInputs({ From: "2027-01-01" });
    await expect(app.getButton(/Inactive since/)).toHaveText([/Mei/]);
  });

  test("cannot be reactivated beyond the limit", async ({ app }) => {
    await app.openStudent("Zoë");
    await app.tapButton("Reactivate");
    await expect(app.dialog).toContainText("up to 3 active students");
  });
});

test.describe("messaging", () => {
  test.beforeEach(({ app }) =>
    app.seedRecords({
      students: buildThreeStudents(
        { email: "noor@example.org", parentPhone: "555-0111" },
        { parentEmail: "claire@example.org", parentPhone: "555-0147" },
      ),
    }),
  );

  test("a long press selects a student and shows the counts", async ({
    app,
  }) => {
    await app.getButton(/^Élodie/).click({ delay: 1500 });
    await expect(
      app.getText("1 of 1 have an email · 1 goes to a parent"),
    ).toBeVisible();
  });

  test("an email to several students uses Bcc only", async ({ app }) => {
    for (const name of ["Select students", "Select all", "Email"])
      await app.tapButton(name);
    await expect(app.getDraftField("Bcc")).toHaveText(
      "claire@example.org, noor@example.org",
    );
    await expect(app.getDraftField("To")).toHaveCount(0);
  });

  test("Text one by one opens a draft per parent", async ({ app }) => {
    for (const name of ["Select students", "Select all", "Text one by one"])
      await app.tapButton(name);
    for (const phoneNumber of ["555-0147", "555-0111"]) {
      await app.tapButton("Write text");
      await expect(app.getDraftField("To")).toHaveText(phoneNumber);
      await app.tapButton("Close");
    }
  });

  test("no draft opens for a student without an address", async ({ app }) => {
    await app.openStudent("Teo");
    await app.tapButton("Email");
    await expect(app.notice).toHaveText(
      "There is no email address to write to.",
    );
    await expect(app.dialog).toHaveCount(0);
  });
});
