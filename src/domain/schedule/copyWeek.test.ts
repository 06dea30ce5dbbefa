import {
  buildInactiveStudent,
  buildSession,
  buildStudent,
} from "../../../test/builders";
import { applyPlan, buildRecords } from "../../../test/domainSupport";
import { planWeekCopy, summarizeMarkedConflicts } from "./copyWeek";

const WEEK = { start: "2027-03-08", end: "2027-03-14" };

const buildWeekRecords = (sessions) =>
  buildRecords({
    students: [buildStudent(), buildInactiveStudent()],
    sessions,
  });
const copyWeek = (sessions, options) =>
  applyPlan(
    buildWeekRecords(sessions),
    planWeekCopy({
      week: WEEK,
      weekCount: 1,
      conflictPolicy: "skip",
      ...options,
    }),
  );

test.each(["attended", "absent", "cancelled"])(
  "a copy of a session that is %s is scheduled",
  (status) => {
    const source = buildSession({ status });
    expect(copyWeek([source]).sessions[1]).toMatchObject({
      date: "2027-03-15",
      status: "scheduled",
      copiedFromId: source.id,
    });
  },
);

test("sessions of inactive students are neither created nor counted as skipped", () => {
  expect(copyWeek([buildSession({ studentId: "zoe" })]).change).toMatchObject({
    createdCount: 0,
    skippedCount: 0,
  });
});

test.each([
  [true, [0, "Trial"]],
  [false, [undefined, ""]],
])(
  "with copiesDetails %s, the override and note are %j",
  (copiesDetails, expected) => {
    const [, copy] = copyWeek(
      [buildSession({ rateOverride: 0, note: "Trial" })],
      { copiesDetails },
    ).sessions;
    expect([copy.rateOverride, copy.note]).toEqual(expected);
  },
);

test("a missed-session fee is never copied", () => {
  const [, copy] = copyWeek(
    [buildSession({ status: "absent", missedFee: 4000 })],
    { copiesDetails: true },
  ).sessions;
  expect(copy.missedFee).toBeUndefined();
});

test.each([
  {
    conflictPolicy: "skip",
    status: "scheduled",
    replacesMarked: false,
    isReplaced: false,
  },
  {
    conflictPolicy: "skip",
    status: "attended",
    replacesMarked: true,
    isReplaced: false,
  },
  {
    conflictPolicy: "replace",
    status: "scheduled",
    replacesMarked: false,
    isReplaced: true,
  },
  {
    conflictPolicy: "replace",
    status: "attended",
    replacesMarked: false,
    isReplaced: false,
  },
  {
    conflictPolicy: "replace",
    status: "attended",
    replacesMarked: true,
    isReplaced: true,
  },
])("conflict handling: %j", ({ status, isReplaced, ...options }) => {
  const conflict = buildSession({ date: "2027-03-15", status });
  const { change, sessions } = copyWeek([buildSession(), conflict], options);
  expect(change).toMatchObject({
    createdCount: isReplaced ? 1 : 0,
    skippedCount: isReplaced ? 0 : 1,
  });
  expect(sessions).toHaveLength(2);
  expect(sessions.includes(conflict)).toBe(!isReplaced);
});

test("marked conflicts are summarized with their billed amount", () => {
  const records = buildWeekRecords([
    buildSession(),
    buildSession({ date: "2027-03-15", status: "attended" }),
    buildSession({ date: "2027-03-22", status: "absent" }),
    buildSession({ date: "2027-03-29" }),
  ]);
  expect(summarizeMarkedConflicts(records, WEEK, 3)).toEqual({
    count: 2,
    amount: 4000,
  });
});
