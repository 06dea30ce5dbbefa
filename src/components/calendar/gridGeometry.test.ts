import { buildSession } from "../../../test/builders";
import { buildTimetable } from "../../domain/schedule/timetable";
import { calculateGridGeometry, getSlotTime } from "./gridGeometry";

test.each([
  [-10, "08:00"],
  [31, "08:00"],
  [32, "08:30"],
  [64 * 17, "23:30"],
])("the slot at offset %i starts at %s", (offset, expected) => {
  expect(
    getSlotTime({ firstHour: 8, endHour: 25, hourHeight: 64 }, offset),
  ).toBe(expected);
});

test("the grid scales with the font size", () => {
  const timetable = buildTimetable(["2027-03-08"], [buildSession()]);
  expect(calculateGridGeometry(timetable, 100, 2)).toMatchObject({
    hourHeight: 128,
    gutterWidth: 88,
    columnWidths: [124],
  });
});
