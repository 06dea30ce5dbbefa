import {
  buildSession,
  buildSessionsOn,
  buildThreeStudents,
} from "../../../test/builders";
import {
  applyPlan,
  buildRecords,
  getBalanceOf,
} from "../../../test/domainSupport";
import {
  planSessionDeletion,
  planSessionUpdate,
  planStatusChange,
  planTimeOff,
} from "./sessionChanges";
import { getPreviousNote, listOverlappingSessions } from "./sessionQueries";

const buildSessionRecords = (sessions) =>
  buildRecords({ students: buildThreeStudents(), sessions });

describe("this and following", () => {
  const [session, following] = buildSessionsOn(["2027-03-08", "2027-03-22"]);
  const unrelated = [
    buildSession({ date: "2027-03-01" }),
    buildSession({ date: "2027-03-15", status: "attended" }),
    buildSession({ date: "2027-03-16" }),
    buildSession({ date: "2027-03-29", startTime: "16:00" }),
    buildSession({ date: "2027-04-05", studentId: "teo" }),
  ];
  const records = buildSessionRecords([session, following, ...unrelated]);

  test("deletes only the student's later scheduled sessions on that weekday and time", () => {
    expect(
      applyPlan(records, planSessionDeletion(session, "following")).sessions,
    ).toEqual(unrelated);
  });

  test("passes on the day, time and length but no other field", () => {
    const input = {
      date: "2027-03-10",
      startTime: "17:00",
      durationMin: 45,
      note: "Once",
      rateOverride: 0,
    };
    const { sessions } = applyPlan(
      records,
      planSessionUpdate(session, input, "following"),
    );
    expect(sessions).toContainEqual({
      ...following,
      date: "2027-03-24",
      startTime: "17:00",
      durationMin: 45,
    });
  });
});

test.each([
  [undefined, 3],
  ["teo", 1],
])(
  "time off for student %s cancels %i scheduled sessions",
  (studentId, expectedCount) => {
    const records = buildSessionRecords([
      ...buildSessionsOn([
        "2027-03-07",
        "2027-03-08",
        "2027-03-12",
        "2027-03-13",
      ]),
      buildSession({ studentId: "teo" }),
      buildSession({ status: "attended" }),
    ]);
    const { sessions } = applyPlan(
      records,
      planTimeOff({ start: "2027-03-08", end: "2027-03-12" }, studentId),
    );
    expect(
      sessions.filter(({ status }) => status === "cancelled"),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  [["cancelled"], 4000],
  [["scheduled", "absent"], 0],
])(
  "a fee after the statuses %j leaves a balance of %i",
  (statuses, expected) => {
    const session = buildSession({ status: "absent", missedFee: 4000 });
    let records = buildSessionRecords([session]);
    for (const status of statuses)
      records = applyPlan(records, planStatusChange([session], status)).records;
    expect(getBalanceOf(records)).toBe(expected);
  },
);

test.each([
  ["00:15", 1],
  ["00:30", 0],
])(
  "a slot at %s overlaps %i sessions that began at 23:30 the day before",
  (startTime, expectedCount) => {
    const records = buildSessionRecords([buildSession({ startTime: "23:30" })]);
    expect(
      listOverlappingSessions(records, {
        date: "2027-03-09",
        startTime,
        durationMin: 30,
      }),
    ).toHaveLength(expectedCount);
  },
);

test("the previous note passes over a cancelled session", () => {
  const session = buildSession({ date: "2027-03-15" });
  const records = buildSessionRecords([
    buildSession({ date: "2027-03-01", status: "attended", note: "Page 42" }),
    buildSession({ status: "cancelled" }),
    session,
  ]);
  expect(getPreviousNote(records, session)).toBe("Page 42");
});
