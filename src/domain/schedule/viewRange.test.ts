import { viewRangeFormSchema } from "../forms/scheduleForms";
import {
  findAdjacentVisibleDate,
  findNearestVisibleDate,
  isViewRangeActive,
} from "./viewRange";

const MARCH_WORKDAYS = {
  startDate: "2027-03-06",
  endDate: "2027-03-28",
  weekdays: [1, 2, 3, 4, 5],
};

test("an empty weekday list hides nothing", () => {
  expect(isViewRangeActive({ weekdays: [] })).toBe(false);
});

test.each([
  ["2026-01-01", "2027-03-08"],
  ["2027-03-13", "2027-03-12"],
  ["2027-03-14", "2027-03-15"],
  ["2030-01-01", "2027-03-26"],
])("the visible date nearest to %s is %s", (date, expected) => {
  expect(findNearestVisibleDate(MARCH_WORKDAYS, date)).toBe(expected);
});

test.each([
  ["2027-03-12", 1, "2027-03-15"],
  ["2027-03-26", 1, undefined],
  ["2027-03-08", -1, undefined],
])("stepping from %s by %i gives %s", (date, direction, expected) => {
  expect(findAdjacentVisibleDate(MARCH_WORKDAYS, date, direction)).toBe(
    expected,
  );
});

test.each([
  ["dateOrder", { endDate: "2027-03-05" }],
  ["weekdayRequired", { weekdays: [] }],
  ["noVisibleDate", { endDate: "2027-03-07" }],
])("the form reports %s for %j", (code, overrides) => {
  const { error } = viewRangeFormSchema.safeParse({
    ...MARCH_WORKDAYS,
    ...overrides,
  });
  expect(error.issues.map((issue) => issue.message)).toEqual([code]);
});
