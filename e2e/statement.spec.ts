import {
  buildAdjustment,
  buildPayment,
  buildSession,
  buildSessionsOn,
  buildThreeStudents,
} from "../test/builders";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.seedRecords({
    students: buildThreeStudents({
      email: "noor@example.org",
      parentEmail: "rana@example.org",
      parentPhone: "555-0111",
      notes: "PRIVATE",
    }),
    sessions: [
      ...buildSessionsOn(["2027-02-22", "2027-03-01"], {
        status: "attended",
        note: "PRIVATE",
      }),
      buildSession({ date: "2027-03-03", status: "absent", missedFee: 2000 }),
      buildSession({ studentId: "teo", status: "attended" }),
    ],
    payments: [buildPayment({ date: "2027-03-09", note: "PRIVATE" })],
    adjustments: [buildAdjustment()],
    settings: { tutorName: "Sam Rivera", paymentInstructions: "Account 0123" },
  });
  await app.openStudent("Noor");
});

for (const [channel, recipient] of [
  ["Email", "rana@example.org"],
  ["SMS", "555-0111"],
]) {
  test(`2 taps draft this month's statement as ${channel} to the parent`, async ({
    app,
  }) => {
    await app.tapButton("Statement");
    await app.tapButton(channel);
    await expect(app.getDraftField("To")).toHaveText(recipient);
    await expect(app.getDraftField("Message")).toHaveText(`
      Statement for Noor Haddad
      March 2027
      From Sam Rivera

      Mar 1, 2027 · Opening balance: $40.00
      Mar 1, 2027 · Session, 60 min: $40.00
      Mar 3, 2027 · Missed session fee (Absent): $20.00
      Mar 8, 2027 · Books: $15.00
      Mar 9, 2027 · Payment (Cash): -$40.00

      Closing balance: $75.00 due
      How to pay: Account 0123`);
  });
}

for (const buttonName of ["Print", "Share PDF"]) {
  test(`2 taps reach ${buttonName}, without notes or other students`, async ({
    app,
  }) => {
    await app.tapButton("Statement");
    await app.tapButton(buttonName);
    await expect(app.printedPage).toContainText("Closing balance$75.00 due");
    await expect(app.printedPage).not.toContainText(/PRIVATE|Teo/);
  });
}

test("Remind drafts the amount due", async ({ app }) => {
  await app.tapButton("Remind");
  await app.tapButton("SMS");
  await expect(app.getDraftField("Message")).toHaveText(
    "Hello, a friendly reminder that $75.00 is due for Noor Haddad. Account 0123 Thank you! Sam Rivera",
  );
});
