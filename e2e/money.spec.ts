import { buildAdjustment, buildPayment, buildSession } from "../test/builders";
import { VERSION_1_BACKUP } from "../test/fixtures";
import { expect, test } from "./support/fixtures";

async function expectTotals(app, received, billed) {
  await expect(app.getGroup("Received")).toHaveText(`Received${received}`);
  await expect(app.getGroup("Billed")).toHaveText(`Billed${billed}`);
}

test.describe("the version 1 backup", () => {
  test.use({ instant: "2026-12-09T12:00:00-05:00" });
  test.beforeEach(({ app }) =>
    app.restoreFile(VERSION_1_BACKUP, {
      name: "attachment.bin",
      mimeType: "application/octet-stream",
    }),
  );

  test("shows each student's balance", async ({ app }) => {
    await expect(app.getText("3 / 3")).toBeVisible();
    for (const name of [
      /^Noor.*Paid up$/,
      /^Élodie.*\$67\.51 due$/,
      /^Teo.*\$36\.52 credit$/,
    ])
      await expect(app.getButton(name)).toBeVisible();
    await app.tapButton(/^Inactive students/);
    await expect(app.getButton(/^Zoë.*\$35\.00 due$/)).toBeVisible();
  });

  for (const [period, received, billed] of [
    ["Week", "$150.00", "$142.65"],
    ["Month", "$230.00", "$221.82"],
    ["Year", "$265.00", "$330.99"],
  ]) {
    test(`shows the earnings of the ${period}`, async ({ app }) => {
      await app.openTab("Earnings");
      await app.selectOption(period);
      await expectTotals(app, received, billed);
    });
  }

  test("shows the earnings of a week that starts on Sunday", async ({
    app,
    page,
  }) => {
    await app.openMoreItem("Settings");
    await app.selectOption("Sunday");
    await expect(page.getByRole("radio", { name: "Sunday" })).toBeChecked();
    await app.tapButton("Back");
    await app.openTab("Earnings");
    await expectTotals(app, "$50.00", "$112.65");
  });

  test("ranks December's students by amount received", async ({ app }) => {
    await app.openTab("Earnings");
    await app.selectOption("Month");
    await expect(app.getGroup("By student")).toHaveText(
      "Teo Okafor$100.00Noor Haddad$80.00Élodie Marchand$50.00",
    );
  });

  test("shows the value of a touched chart point", async ({ app, page }) => {
    await app.openTab("Earnings");
    const plot = page.getByTestId("chart-plot");
    await plot.click({
      position: { x: ((await plot.boundingBox()).width * 9) / 11, y: 50 },
    });
    await expect(app.getGroup("Selected week")).toHaveText(
      "Week of Nov 23, 2026$35.00",
    );
  });

  test("lists who owes, inactive students too", async ({ app }) => {
    await app.openTab("Payments");
    await expect(app.getGroup("Who owes")).toHaveText(
      /^Who owes\$102\.51Élodie Marchand\$67\.51.*Zoë BrändliInactive\$35\.00/,
    );
  });

  test("filters payments by period and student", async ({ app }) => {
    await app.openTab("Payments");
    await expect(app.getGroup("Total")).toHaveText("3 payments$230.00");
    await app.selectOption("Year");
    await app.selectStudent("Zoë");
    await expect(app.getGroup("Total")).toHaveText("1 payment$35.00");
  });

  test("prints the payments with their total", async ({ app }) => {
    await app.openMoreItem("Export spreadsheet");
    await app.tapButton("Print");
    await expect(app.printedPage.locator("tr.total")).toHaveText(
      "Total$230.00",
    );
  });

  test("names the balances that a currency change would round", async ({
    app,
  }) => {
    await app.openMoreItem("Settings");
    await app.tapButton(/^Currency/);
    await app.fillInputs({ "Search currencies": "yen" });
    await app.selectOption(/^JPY/);
    await expect(app.dialog).toContainText(
      "Élodie Marchand: $67.51 due → ¥67 due",
    );
  });
});

test.describe("in Los Angeles on the evening of March 31", () => {
  test.use({
    timezoneId: "America/Los_Angeles",
    instant: "2027-03-31T20:30:00-07:00",
  });

  test("a new payment counts in March", async ({ app }) => {
    await app.seedRecords();
    await app.openTab("Payments");
    await app.tapButton("Add payment");
    await expect(app.getInput("Date")).toHaveValue("2027-03-31");
    await app.submitForm({ Amount: "25" });
    await expect(app.getText("March 2027")).toBeVisible();
    await expect(app.getGroup("Total")).toHaveText("1 payment$25.00");
  });
});

test("a missed session's fee is preset to its charge", async ({ app }) => {
  await app.seedRecords({ sessions: [buildSession({ status: "absent" })] });
  await app.openStudent("Noor");
  await app.tapButton(/Absent · 60 min/);
  await app.toggleCheckbox("Charge for this missed session");
  await app.submitForm();
  await expect(
    app.getButton(/Absent · Missed session fee \$40\.00/),
  ).toBeVisible();
  await expect(app.getGroup("Balance")).toContainText("Balance due$40.00");
});

test("a discount is a line of its own and lowers the balance", async ({
  app,
}) => {
  await app.seedRecords({ sessions: [buildSession({ status: "attended" })] });
  await app.openStudent("Noor");
  await app.tapButton("Charge or discount");
  await app.selectOption("Discount");
  await app.submitForm({ Label: "Sibling", Amount: "7,50" });
  await expect(app.getButton(/^Sibling.*-\$7\.50$/)).toBeVisible();
  await expect(app.getGroup("Balance")).toContainText("Balance due$32.50");
});

test("Earnings shows fees and extras apart from Billed", async ({ app }) => {
  await app.seedRecords({
    sessions: [
      buildSession({ status: "attended" }),
      buildSession({ status: "absent", missedFee: 2000 }),
    ],
    adjustments: [buildAdjustment()],
    payments: [buildPayment({ amount: 1000 })],
  });
  await app.openTab("Earnings");
  await expectTotals(app, "$10.00", "$40.00");
  await expect(app.getGroup("Missed session fees")).toContainText("$20.00");
  await expect(app.getGroup("Extra charges")).toContainText("$15.00");
});
