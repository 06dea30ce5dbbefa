import { DAYS_PER_WEEK, getWeekday, shiftDate } from "../dates/localDate";
import type { Planner } from "../records/change";
import { WEEKDAYS } from "../records/constants";
import type { ViewRange } from "../records/types";

export type Direction = 1 | -1;

export const FULL_VIEW_RANGE: ViewRange = { weekdays: [...WEEKDAYS] };

/** An empty weekday list, which only an import can produce, means all weekdays. */
export function listVisibleWeekdays(viewRange: ViewRange): number[] {
  return WEEKDAYS.filter(
    (weekday) =>
      viewRange.weekdays.length === 0 || viewRange.weekdays.includes(weekday),
  );
}

export function isViewRangeActive(viewRange: ViewRange): boolean {
  return (
    Boolean(viewRange.startDate || viewRange.endDate) ||
    listVisibleWeekdays(viewRange).length < DAYS_PER_WEEK
  );
}

function clampDate({ startDate, endDate }: ViewRange, date: string): string {
  if (startDate && date < startDate) return startDate;
  if (endDate && date > endDate) return endDate;
  return date;
}

export function isDateVisible(viewRange: ViewRange, date: string): boolean {
  return (
    clampDate(viewRange, date) === date &&
    listVisibleWeekdays(viewRange).includes(getWeekday(date))
  );
}

/** Finds the first visible date within a week of `date` in `direction`, excluding `date`. */
export function findAdjacentVisibleDate(
  viewRange: ViewRange,
  date: string,
  direction: Direction,
): string | undefined {
  for (let distance = 1; distance <= DAYS_PER_WEEK; distance += 1) {
    const candidate = shiftDate(date, distance * direction);
    if (isDateVisible(viewRange, candidate)) return candidate;
  }
  return undefined;
}

/** Returns undefined only if `viewRange` shows no date at all. */
export function findNearestVisibleDate(
  viewRange: ViewRange,
  date: string,
): string | undefined {
  const origin = clampDate(viewRange, date);
  for (let distance = 0; distance < DAYS_PER_WEEK; distance += 1) {
    const match = [
      shiftDate(origin, distance),
      shiftDate(origin, -distance),
    ].find((candidate) => isDateVisible(viewRange, candidate));
    if (match) return match;
  }
  return undefined;
}

export function planViewRangeChange(after: ViewRange): Planner {
  return (records) => ({ viewRange: { before: records.viewRange, after } });
}
