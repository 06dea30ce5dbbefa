import { createI18n } from "../../src/translations/createI18n";
import { buildBackup } from "../../test/builders";
import { corruptDatabases } from "./corruptDatabases";
import { EXTREME_DATASET } from "./extremeDataset";

// Each flow starts on Students in the sample practice and calls `inspectPage` on every screen and dialog that it reaches.

/** Thursday afternoon, between two sample sessions. */
const SAMPLE_INSTANT = "2027-03-11T16:10:00-05:00";

const createPrefixPattern = (text) => new RegExp(`^${text}`);

async function visitFirstUse({ app, t, inspectPage }) {
  await app.open();
  await inspectPage("students-empty");
  await app.tapButton(t("more.tour"));
  for (const position of [1, 2, 3, 4]) {
    await app.page
      .getByRole("img", { name: t("tour.position", { position, total: 4 }) })
      .waitFor();
    await inspectPage(`tour-${position}`);
    await app.tapButton(t(position < 4 ? "tour.next" : "tour.finish"));
  }
  await app.tapButton(t("students.add"));
  await app.fillInputs({
    [t("field.defaultRate")]: "abc",
    [t("field.phone")]: "abc",
  });
  await app.tapButton(t("common.save"));
  await inspectPage("student-errors");
  await app.tapButton(t("common.back"));
  await inspectPage("discard-dialog");
  await app.tapButton(t("form.discard"));
  for (const tab of ["Attendance", "Earnings", "Payments"]) {
    await app.openTab(t(`tabs.${tab}`));
    await inspectPage(`${tab.toLowerCase()}-empty`);
  }
  await app.tapButton(t("payments.add"));
  await inspectPage("no-student");
}

async function visitStudents({
  app,
  t,
  inspectPage,
  inspectDialog,
  inspectScreen,
}) {
  await inspectPage("students");
  await inspectDialog("limit-dialog", t("students.add"), t("common.ok"));
  await inspectScreen("unmarked", t("unmarked.count", { count: 2 }));
  await app.tapButton(createPrefixPattern(t("inactive.title")));
  await inspectPage("inactive");
  await inspectScreen("inactive-detail", /^Zoë/);
  await app.tapButton(t("common.back"));
  await app.fillInputs({ [t("students.search")]: "xyz" });
  await inspectPage("no-results");
  await app.tapButton(t("common.clearSearch"));
  await app.tapButton(t("students.select"));
  await app.tapButton(t("students.selectAll"));
  await inspectPage("selection");
  await inspectDialog(
    "one-by-one-dialog",
    t("messaging.oneByOne"),
    t("messaging.stop"),
  );
}

async function visitStudentDetail({
  app,
  t,
  inspectPage,
  inspectDialog,
  inspectScreen,
}) {
  await app.openStudent("Élodie");
  await inspectPage("detail");
  await inspectDialog("remind-dialog", t("reminder.action"));
  await inspectDialog("deactivate-dialog", t("student.deactivate"));
  await inspectScreen("statement", t("statement.title"));
  await inspectScreen("payment-new", t("payments.add"));
  await inspectScreen("adjustment", t("adjustment.title"));
  await app.selectOption(t("student.payments"));
  await inspectPage("detail-payments");
  await app.tapButton(t("common.edit"));
  await inspectPage("student-edit");
  await app.fillInputs({ [t("field.defaultRate")]: "70" });
  await inspectDialog("rate-dialog", t("common.save"));
  await inspectDialog("delete-student-dialog", t("student.delete"));
}

async function visitAttendance({
  app,
  t,
  inspectPage,
  inspectDialog,
  inspectScreen,
}) {
  await app.openTab(t("tabs.Attendance"));
  await inspectPage("week");
  await inspectDialog("copy-dialog", t("copyWeek.open"));
  await inspectScreen("time-off", t("timeOff.title"));
  await app
    .getButton(/^Noor Haddad, /)
    .last()
    .click();
  await app.selectOption(t("status.absent"));
  await app.toggleCheckbox(t("session.chargeFee"));
  await inspectPage("session-edit");
  await inspectDialog(
    "student-dialog",
    createPrefixPattern(`${t("field.student")}: `),
  );
  await inspectDialog("series-dialog", t("session.delete"));
  await app.selectOption(t("status.attended"));
  await app.tapButton(t("common.save"));
  await app.selectOption(t("period.day"));
  await inspectPage("day");
  await app
    .getButton(new RegExp(t("session.addNote")))
    .first()
    .click();
  await inspectPage("note-dialog");
  await app.tapButton(t("common.cancel"));
  await app.tapButton(t("range.title"));
  await app.fillInputs({ [t("field.startDate")]: "2027-03-09" });
  await inspectPage("range");
  await app.tapButton(t("common.save"));
  await app.selectOption(t("period.week"));
  await inspectPage("week-range");
}

async function visitMoney({ app, t, inspectPage }) {
  await app.openTab(t("tabs.Payments"));
  await inspectPage("payments");
  await app.openTab(t("tabs.Earnings"));
  await inspectPage("earnings");
  await app.selectOption(t("period.year"));
  await app.selectOption(t("earnings.weeks", { weeks: 52 }));
  await inspectPage("earnings-year");
  await app.openTab(t("tabs.More"));
  await app.tapButton(createPrefixPattern(t("spreadsheet.title")));
  await app.selectOption(t("period.custom"));
  await inspectPage("spreadsheet");
}

async function visitMore({
  app,
  t,
  inspectPage,
  inspectDialog,
  inspectScreen,
}) {
  await app.openTab(t("tabs.More"));
  await inspectPage("more");
  await inspectScreen("privacy", t("privacy.title"));
  await app.tapButton(t("licences.title"));
  await inspectPage("licences");
  await inspectDialog("licence-dialog", /^@babel\/runtime/, t("common.ok"));
  await app.tapButton(t("common.back"));
  await app.tapButton(createPrefixPattern(t("settings.title")));
  await inspectPage("settings");
  await inspectDialog(
    "statement-settings-dialog",
    createPrefixPattern(t("settings.statementDetails")),
  );
  await inspectDialog(
    "session-length-dialog",
    createPrefixPattern(t("settings.sessionLength")),
  );
  await app.tapButton(createPrefixPattern(t("settings.currency")));
  await inspectPage("currency-dialog");
  await app.fillInputs({ [t("settings.searchCurrencies")]: "yen" });
  await app.selectOption(/^JPY/);
  await inspectPage("currency-confirm-dialog");
  await app.tapButton(t("settings.changeCurrency"));
  await app.getButton(/JPY/).waitFor();
  await app.tapButton(t("common.back"));
  await app.chooseFile(
    createPrefixPattern(t("more.importDatabase")),
    JSON.stringify(buildBackup()),
  );
  await app.getButton(t("backup.replaceAll")).waitFor();
  await inspectPage("import-dialog");
  await app.tapButton(t("common.cancel"));
  await app.tapButton(t("safetyCopies.title"));
  await inspectPage("safety-copies");
  await inspectDialog(
    "safety-copy-dialog",
    createPrefixPattern(t("safetyCopies.reason.currencyChange")),
  );
}

async function visitExtremes({ app, t, inspectPage, inspectScreen }) {
  await app.open();
  await app.chooseFile(
    t("backup.restore"),
    JSON.stringify(buildBackup(EXTREME_DATASET)),
  );
  await app.tapButton(t("backup.replaceAll"));
  await app.tapButton(t("status.attended"));
  await inspectPage("extreme-students");
  await app.openStudent("Maximiliana");
  await inspectPage("extreme-detail");
  await inspectScreen("extreme-statement", t("statement.title"));
  await app.open();
  for (const tab of ["Payments", "Earnings", "Attendance"]) {
    await app.openTab(t(`tabs.${tab}`));
    await inspectPage(`extreme-${tab.toLowerCase()}`);
  }
  await app.selectOption(t("period.day"));
  await inspectPage("extreme-day");
}

async function visitRecovery({ app, t, inspectPage }) {
  await app.open();
  await corruptDatabases(app);
  await app.page.goto(`${app.serverUrl}/`);
  await app.tapButton(t("common.tryAgain"));
  await app.getText(t("recovery.retryFailed")).waitFor();
  await inspectPage("recovery");
  await app.chooseFile(t("backup.restore"), JSON.stringify(buildBackup()));
  await app.tapButton(t("backup.replaceAll"));
  await app.openTab(t("tabs.More"));
  await app.tapButton(t("safetyCopies.title"));
  await app.getText(t("safetyCopies.archived")).waitFor();
  await inspectPage("archived-database");
}

export const SCREEN_FLOWS = {
  "first use": visitFirstUse,
  students: visitStudents,
  "student detail": visitStudentDetail,
  attendance: visitAttendance,
  money: visitMoney,
  more: visitMore,
  extremes: visitExtremes,
  recovery: visitRecovery,
};

export async function runScreenFlow(visitScreens, app, language, inspectPage) {
  const { t } = createI18n(language);

  async function inspectDialog(
    name,
    openLabel,
    closeLabel = t("common.cancel"),
  ) {
    await app.tapButton(openLabel);
    await app.dialog.waitFor();
    await inspectPage(name);
    await app.tapButton(closeLabel);
  }

  async function inspectScreen(name, openLabel) {
    await app.tapButton(openLabel);
    await inspectPage(name);
    await app.tapButton(t("common.back"));
  }

  await app.open({ path: "/?sample", instant: SAMPLE_INSTANT });
  await visitScreens({ app, t, inspectPage, inspectDialog, inspectScreen });
}
