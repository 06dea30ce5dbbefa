import { isExportReminderDue } from "./preferences";

test.each([
  [{}, false],
  [{ unexportedSince: "2027-02-08" }, false],
  [{ unexportedSince: "2027-02-07" }, true],
  [
    { unexportedSince: "2026-01-01", reminderDismissedDate: "2027-03-01" },
    false,
  ],
  [
    { unexportedSince: "2026-01-01", reminderDismissedDate: "2027-02-01" },
    true,
  ],
])(
  "on 2027-03-10 the export reminder for %j is due: %s",
  (preferences, expected) => {
    expect(isExportReminderDue(preferences, "2027-03-10")).toBe(expected);
  },
);
