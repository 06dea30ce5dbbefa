import {
  buildInactiveStudent,
  buildPayment,
  buildSession,
  buildSessionsOn,
  buildStudent,
  buildThreeStudents,
} from "../../../test/builders";
import {
  applyPlan,
  buildRecords,
  getBalanceOf,
  NOW,
} from "../../../test/domainSupport";
import { getSessionCharge } from "../billing/charges";
import {
  getDefaultRateEffectiveDate,
  planStudentDeactivation,
  planStudentReactivation,
  planStudentUpdate,
} from "./studentChanges";
import { searchStudents } from "./studentQueries";

const changeRate = (records, defaultRate, effectiveDate) =>
  applyPlan(
    records,
    planStudentUpdate(
      "noor",
      { defaultRate, rateUnit: "session" },
      effectiveDate,
    ),
  );

describe("raising the rate after four paid sessions", () => {
  const paidUpRecords = buildRecords({
    sessions: buildSessionsOn(
      ["2027-02-15", "2027-02-22", "2027-03-01", "2027-03-08"],
      { status: "attended" },
    ),
    payments: [buildPayment({ amount: 16_000 })],
  });

  test("from today leaves the student paid up", () => {
    expect(
      getBalanceOf(changeRate(paidUpRecords, 4500, NOW.date).records),
    ).toBe(0);
  });

  test("from today prices today's session at the new rate", () => {
    const [student] = changeRate(paidUpRecords, 4500, NOW.date).students;
    expect(getSessionCharge(buildSession({ date: NOW.date }), student)).toBe(
      4500,
    );
  });

  test("as a correction reprices all sessions", () => {
    expect(getBalanceOf(changeRate(paidUpRecords, 4500).records)).toBe(2000);
  });
});

test("a rate from a date replaces the history from that date on", () => {
  const rateHistory = [
    { amount: 3000, unit: "session", lastDate: "2026-10-31" },
    { amount: 3500, unit: "session", lastDate: "2026-12-31" },
  ];
  const [student] = changeRate(
    buildRecords({ students: [buildStudent({ rateHistory })] }),
    5000,
    "2026-12-01",
  ).students;
  expect(student.rateHistory).toEqual([
    rateHistory[0],
    { ...rateHistory[1], lastDate: "2026-11-30" },
  ]);
});

test("saving an unchanged rate keeps the history", () => {
  const rateHistory = [
    { amount: 3000, unit: "session", lastDate: "2026-10-31" },
  ];
  expect(
    changeRate(
      buildRecords({ students: [buildStudent({ rateHistory })] }),
      4000,
    ).students[0].rateHistory,
  ).toEqual(rateHistory);
});

test.each([
  ["2027-03-09", "2027-03-10"],
  ["2027-03-10", "2027-03-11"],
  ["2027-03-20", "2027-03-21"],
])(
  "with the last attended session on %s, a new rate is preset to %s",
  (date, expected) => {
    const records = buildRecords({
      sessions: [buildSession({ date, status: "attended" })],
    });
    expect(getDefaultRateEffectiveDate(records, "noor", NOW.date)).toBe(
      expected,
    );
  },
);

test("deactivation deletes only scheduled sessions that start after now", () => {
  const retained = [
    buildSession({ date: NOW.date, startTime: NOW.time }),
    buildSession({ date: "2027-03-15", status: "cancelled" }),
  ];
  const records = buildRecords({
    sessions: [
      ...retained,
      buildSession({ date: NOW.date, startTime: "12:01" }),
    ],
  });
  expect(
    applyPlan(records, planStudentDeactivation("noor", "delete")).sessions,
  ).toEqual(retained);
});

test("reactivating a fourth student is refused", () => {
  const records = buildRecords({
    students: [...buildThreeStudents(), buildInactiveStudent()],
  });
  expect(() => applyPlan(records, planStudentReactivation("zoe"))).toThrow(
    "studentLimit",
  );
});

test.each([
  ["Élodie", "ELODIE"],
  ["Elodie", "e\u0301lo"],
  ["Łukasz", "lukasz"],
  ["Søren", "soren"],
  ["Weiß", "weiss"],
  ["O’Neil", "o'n"],
  ["Noor", " haddad  noor "],
  ["さくら", "さく"],
])("the student %s is found by the query %j", (firstName, query) => {
  const student = buildStudent({ firstName });
  expect(searchStudents([student, buildInactiveStudent()], query)).toEqual([
    student,
  ]);
});
