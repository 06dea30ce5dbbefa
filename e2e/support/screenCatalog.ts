import { createI18n } from "../../src/translations/createI18n";
import { buildBackup } from "../../test/builders";
import { corruptDatabases } from "./corruptDatabases";
import { EXTREME_DATASET } from "./extremeDataset";

// Each flow starts on Students in the sample practice and calls `inspect` on every screen and dialog that it reaches.

/** Thursday afternoon, between two sample sessions. */
const SAMPLE_INSTANT = "2027-03-11T16:10:00-05:00";

const startsWith = (text) => new RegExp(`^${text}`);

async function visitFirstUse({ app, t, inspect }) {
  await app.open();
  await inspect("students-empty");
  await app.tapButton(t("more.tour"));
  for (const position of [1, 2, 3, 4]) {
    await app.page
      .getByRole("img", { name: t("tour.position", { position, total: 4 }) })
      .waitFor();
    await inspect(`tour-${position}`);
    await app.tapButton(t(position < 4 ? "tour.next" : "tour.finish"));
  }
  await app.tapButton(t("students.add"));
  await app.fillInputs({
    [t("field.defaultRate")]: "abc",
    [t("field.phone")]: "abc",
  });
  await app.tapButton(t("common.save"));
  await inspect("student-errors");
  await app.tapButton(t("common.back"));
  await inspect("discard-dialog");
  await app.tapButton(t("form.discard"));
  for (const tab of ["Attendance", "Earnings", "Payments"]) {
    await app.openTab(t(`tabs.${tab}`));
    await inspect(`${tab.toLowerCase()}-empty`);
  }
  await app.tapButton(t("payments.add"));
  await inspect("no-student");
}

async function visitStudents({
  app,
  t,
  inspect,
  inspectDialog,
  inspectScreen,
}) {
  await inspect("students");
  await inspectDialog("limit-dialog", t("students.add"), t("common.ok"));
  await inspectScreen("unmarked", t("unmarked.count", { count: 2 }));
  await app.tapButton(startsWith(t("inactive.title")));
  await inspect("inactive");
  await inspectScreen("inactive-detail", /^Zoë/);
  await app.tapButton(t("common.back"));
  await app.fillInputs({ [t("students.search")]: "xyz" });
  await inspect("no-results");
  await app.tapButton(t("common.clearSearch"));
  await app.tapButton(t("students.select"));
  await app.tapButton(t("students.selectAll"));
  await inspect("selection");
  await inspectDialog(
    "one-by-one-dialog",
    t("messaging.oneByOne"),
    t("messaging.stop"),
  );
}

async function visitStudentDetail({
  app,
  t,
  inspect,
  inspectDialog,
  inspectScreen,
}) {
  await app.openStudent("Élodie");
  await inspect("detail");
  await inspectDialog("remind-dialog", t("reminder.action"));
  await inspectDialog("deactivate-dialog", t("student.deactivate"));
  await inspectScreen("statement", t("statement.title"));
  await inspectScreen("payment-new", t("payments.add"));
  await inspectScreen("adjustment", t("adjustment.title"));
  await app.selectOption(t("student.payments"));
  await inspect("detail-payments");
  await app.tapButton(t("common.edit"));
  await inspect("student-edit");
  await app.fillInputs({ [t("field.defaultRate")]: "70" });
  await inspectDialog("rate-dialog", t("common.save"));
  await inspectDialog("delete-student-dialog", t("student.delete"));
}

async function visitAttendance({
  app,
  t,
  inspect,
  inspectDialog,
  inspectScreen,
}) {
  await app.openTab(t("tabs.Attendance"));
  await inspect("week");
  await inspectDialog("copy-dialog", t("copyWeek.open"));
  await inspectScreen("time-off", t("timeOff.title"));
  await app
    .getButton(/^Noor Haddad, /)
    .last()
    .click();
  await app.selectOption(t("status.absent"));
  await app.toggleCheckbox(t("session.chargeFee"));
  await inspect("session-edit");
  await inspectDialog("student-dialog", startsWith(`${t("field.student")}: `));
  await inspectDialog("series-dialog", t("session.delete"));
  await app.selectOption(t("status.attended"));
  await app.tapButton(t("common.save"));
  await app.selectOption(t("period.day"));
  await inspect("day");
  await app
    .getButton(new RegExp(t("session.addNote")))
    .first()
    .click();
  await inspect("note-dialog");
  await app.tapButton(t("common.cancel"));
  await app.tapButton(t("range.title"));
  await app.fillInputs({ [t("field.startDate")]: "2027-03-09" });
  await inspect("range");
  await app.tapButton(t("common.save"));
  await app.selectOption(t("period.week"));
  await inspect("week-range");
}

async function visitMoney({ app, t, inspect }) {
  await app.openTab(t("tabs.Payments"));
  await inspect("payments");
  await app.openTab(t("tabs.Earnings"));
  await inspect("earnings");
  await app.selectOption(t("period.year"));
  await app.selectOption(t("earnings.weeks", { weeks: 52 }));
  await inspect("earnings-year");
  await app.openTab(t("tabs.More"));
  await app.tapButton(startsWith(t("spreadsheet.title")));
  await app.selectOption(t("period.custom"));
  await inspect("spreadsheet");
}

async function visitMore({ app, t, inspect, inspectDialog, inspectScreen }) {
  await app.openTab(t("tabs.More"));
  await inspect("more");
  await inspectScreen("privacy", t("privacy.title"));
  await app.tapButton(t("licences.title"));
  await inspect("licences");
  await inspectDialog("licence-dialog", /^@babel\/runtime/, t("common.ok"));
  await app.tapButton(t("common.back"));
  await app.tapButton(startsWith(t("settings.title")));
  await inspect("settings");
  await inspectDialog(
    "statement-settings-dialog",
    startsWith(t("settings.statementDetails")),
  );
  await inspectDialog(
    "session-length-dialog",
    startsWith(t("settings.sessionLength")),
  );
  await app.tapButton(startsWith(t("settings.currency")));
  await inspect("currency-dialog");
  await app.fillInputs({ [t("settings.searchCurrencies")]: "yen" });
  await app.selectOption(/^JPY/);
  await inspect("currency-confirm-dialog");
  await app.tapButton(t("settings.changeCurrency"));
  await app.getButton(/JPY/).waitFor();
  await app.tapButton(t("common.back"));
  await app.chooseFile(
    startsWith(t("more.importDatabase")),
    JSON.stringify(buildBackup()),
  );
  await app.getButton(t("backup.replaceAll")).waitFor();
  await inspect("import-dialog");
  await app.tapButton(t("common.cancel"));
  await app.tapButton(t("safetyCopies.title"));
  await inspect("safety-copies");
  await inspectDialog(
    "safety-copy-dialog",
    startsWith(t("safetyCopies.reason.currencyChange")),
  );
}

async function visitExtremes({ app, t, inspect, inspectScreen }) {
  await app.open();
  await app.chooseFile(
    t("backup.restore"),
    JSON.stringify(buildBackup(EXTREME_DATASET)),
  );
  await app.tapButton(t("backup.replaceAll"));
  await app.tapButton(t("status.attended"));
  await inspect("extreme-students");
  await app.openStudent("Maximiliana");
  await inspect("extreme-detail");
  await inspectScreen("extreme-statement", t("statement.title"));
  await app.open();
  for (const tab of ["Payments", "Earnings", "Attendance"]) {
    await app.openTab(t(`tabs.${tab}`));
    await inspect(`extreme-${tab.toLowerCase()}`);
  }
  await app.selectOption(t("period.day"));
  await inspect("extreme-day");
}

async function visitRecovery({ app, t, inspect }) {
  await app.open();
  await corruptDatabases(app);
  await app.page.goto(`${app.serverUrl}/`);
  await app.tapButton(t("common.tryAgain"));
  await app.getText(t("recovery.retryFailed")).waitFor();
  await inspect("recovery");
  await app.chooseFile(t("backup.restore"), JSON.stringify(buildBackup()));
  await app.tapButton(t("backup.replaceAll"));
  await app.openTab(t("tabs.More"));
  await app.tapButton(t("safetyCopies.title"));
  await app.getText(t("safetyCopies.archived")).waitFor();
  await inspect("archived-database");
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

export async function runScreenFlow(visitScreens, app, language, inspect) {
  const { t } = createI18n(language);

  async function inspectDialog(
    name,
    openLabel,
    closeLabel = t("common.cancel"),
  ) {
    await app.tapButton(openLabel);
    await app.dialog.waitFor();
    await inspect(name);
    await app.tapButton(closeLabel);
  }

  async function inspectScreen(name, openLabel) {
    await app.tapButton(openLabel);
    await inspect(name);
    await app.tapButton(t("common.back"));
  }

  await app.open({ path: "/?sample", instant: SAMPLE_INSTANT });
  await visitScreens({ app, t, inspect, inspectDialog, inspectScreen });
}
