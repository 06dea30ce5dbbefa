import { buildSession } from "../../../test/builders";
import { buildTimetable } from "./timetable";

const buildDay = (...slots) =>
  buildTimetable(
    ["2027-03-08"],
    slots.map(([startTime, durationMin]) =>
      buildSession({ startTime, durationMin }),
    ),
  );
const listLanes = (timetable) =>
  timetable.days[0].blocks.map(
    ({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`,
  );

test("consecutive sessions share one lane", () => {
  expect(listLanes(buildDay(["09:00", 30], ["09:30", 30]))).toEqual([
    "0/1",
    "0/1",
  ]);
});

test("a chain of overlaps reuses freed lanes", () => {
  expect(
    listLanes(buildDay(["09:00", 60], ["09:30", 60], ["10:00", 60])),
  ).toEqual(["0/2", "1/2", "0/2"]);
});

test("a session after a triple overlap has the full width", () => {
  expect(
    listLanes(
      buildDay(["09:00", 60], ["09:00", 60], ["09:30", 60], ["12:00", 60]),
    ),
  ).toEqual(["0/3", "1/3", "2/3", "0/1"]);
});

test.each([
  ["00:00", 15, 0, 8],
  ["15:00", 60, 14, 22],
  ["23:30", 480, 16, 24],
  ["23:55", 15, 16, 25],
])(
  "a session at %s of %i minutes gives the hours %i to %i",
  (startTime, durationMin, firstHour, endHour) => {
    expect(buildDay([startTime, durationMin])).toMatchObject({
      firstHour,
      endHour,
    });
  },
);
