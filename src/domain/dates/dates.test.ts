import { buildPayment, buildSession } from "../../../test/builders";
import { applyPlan, buildRecords } from "../../../test/domainSupport";
import { calculateEarnings, listWeeklyIncome } from "../earnings/earnings";
import { createDateFormatter } from "../locale/dateFormatter";
import { planWeekCopy } from "../schedule/copyWeek";
import {
  countDaysBetween,
  getNextFullHour,
  getWeekday,
  shiftDate,
  toLocalDateTime,
} from "./localDate";
import { getPeriodRange, shiftPeriod } from "./periods";

const TIME_ZONES = [
  "Pacific/Pago_Pago",
  "America/Los_Angeles",
  "America/New_York",
  "America/Santiago",
  "UTC",
  "Europe/Berlin",
  "Africa/Cairo",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];

test.each([
  ["Pacific/Pago_Pago", "2027-03-31", "16:30"],
  ["America/Los_Angeles", "2027-03-31", "20:30"],
  ["Pacific/Kiritimati", "2027-04-01", "17:30"],
])("2027-04-01T03:30Z in %s is %s %s", (timeZone, date, time) => {
  setTimeZone(timeZone);
  expect(toLocalDateTime(new Date("2027-04-01T03:30Z"))).toEqual({
    date,
    time,
  });
});

test.each([
  ["09:00", "10:00"],
  ["09:59", "10:00"],
  ["23:30", "23:00"],
])("the next full hour after %s is %s", (time, expected) => {
  expect(getNextFullHour(time)).toBe(expected);
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("shiftDate and getWeekday match the UTC calendar on each day of 2027 and 2028", () => {
    let date = "2026-12-31";
    for (let dayOfYear = 1; dayOfYear <= 731; dayOfYear += 1) {
      date = shiftDate(date, 1);
      const expected = new Date(Date.UTC(2027, 0, dayOfYear));
      expect([date, getWeekday(date)]).toEqual([
        expected.toISOString().slice(0, 10),
        expected.getUTCDay(),
      ]);
    }
  });

  test.each([
    ["week", "2027-03-14", 1, "2027-03-08", "2027-03-14"],
    ["week", "2027-03-14", 0, "2027-03-14", "2027-03-20"],
    ["week", "2027-09-05", 0, "2027-09-05", "2027-09-11"],
    ["week", "2027-10-31", 1, "2027-10-25", "2027-10-31"],
    ["week", "2027-01-01", 1, "2026-12-28", "2027-01-03"],
    ["week", "2027-01-01", 0, "2026-12-27", "2027-01-02"],
    ["week", "2028-02-29", 1, "2028-02-28", "2028-03-05"],
    ["month", "2028-02-10", 1, "2028-02-01", "2028-02-29"],
    ["year", "2027-12-31", 0, "2027-01-01", "2027-12-31"],
  ])(
    "the %s of %s with week start %i is %s to %s",
    (unit, date, weekStart, start, end) => {
      expect(getPeriodRange(unit, date, weekStart)).toEqual({ start, end });
    },
  );

  test("the month after January 31 is February", () => {
    expect(shiftPeriod("month", "2028-01-31", 1)).toBe("2028-02-29");
  });

  test("days are counted across a clock change", () => {
    expect(countDaysBetween("2027-03-01", "2027-05-01")).toBe(61);
  });

  test("copies keep their wall-clock time across a clock change", () => {
    const records = buildRecords({
      sessions: [buildSession({ date: "2027-03-09", startTime: "16:00" })],
    });
    const { sessions } = applyPlan(
      records,
      planWeekCopy({
        week: getPeriodRange("week", "2027-03-09", 1),
        weekCount: 2,
      }),
    );
    expect(
      sessions.map(({ date, startTime }) => `${date} ${startTime}`),
    ).toEqual(["2027-03-09 16:00", "2027-03-16 16:00", "2027-03-23 16:00"]);
  });

  test("a formatter keeps stored values after a change of time zone", () => {
    const { formatDate, formatTime } = createDateFormatter("en-GB");
    const formatStart = () =>
      `${formatDate("2027-03-14")} ${formatTime("22:30")}`;
    expect(formatStart()).toBe("14 Mar 2027 22:30");
    setTimeZone("Pacific/Auckland");
    expect(formatStart()).toBe("14 Mar 2027 22:30");
  });

  test.each([
    [0, [0, 6500]],
    [1, [2500, 4000]],
  ])(
    "with week start %i, payments on Sunday and Monday total %j in the chart and the totals",
    (weekStart, expected) => {
      const records = buildRecords({
        settings: { weekStart },
        payments: [
          buildPayment({ date: "2027-03-07", amount: 2500 }),
          buildPayment({ date: "2027-03-08", amount: 4000 }),
        ],
      });
      const weeks = ["2027-03-01", "2027-03-08"].map((date) =>
        getPeriodRange("week", date, weekStart),
      );
      expect(
        weeks.map((week) => calculateEarnings(records, week).received),
      ).toEqual(expected);
      expect(
        listWeeklyIncome(records, "2027-03-08", 2).map(({ amount }) => amount),
      ).toEqual(expected);
    },
  );
});
