import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";

import { MAX_DATE, MIN_DATE } from "../records/constants";
import type { WeekStart } from "../records/types";
import { DAYS_PER_WEEK, parseLocalDate, toLocalDate } from "./localDate";

/** Both ends are inclusive. */
export interface DateRange {
  start: string;
  end: string;
}

export const PERIOD_UNITS = ["week", "month", "year"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const ALL_DATES: DateRange = { start: MIN_DATE, end: MAX_DATE };

export function getPeriodRange(
  unit: PeriodUnit,
  date: string,
  weekStartsOn: WeekStart,
): DateRange {
  const day = parseLocalDate(date);
  switch (unit) {
    case "week":
      return toRange(
        startOfWeek(day, { weekStartsOn }),
        endOfWeek(day, { weekStartsOn }),
      );
    case "month":
      return toRange(startOfMonth(day), endOfMonth(day));
    case "year":
      return toRange(startOfYear(day), endOfYear(day));
  }
}

function toRange(start: Date, end: Date): DateRange {
  return { start: toLocalDate(start), end: toLocalDate(end) };
}

export function shiftPeriod(
  unit: PeriodUnit,
  date: string,
  periodCount: number,
): string {
  const addPeriods = { week: addWeeks, month: addMonths, year: addYears }[unit];
  return toLocalDate(addPeriods(parseLocalDate(date), periodCount));
}

export function listWeekDates(week: DateRange): string[] {
  const firstDay = parseLocalDate(week.start);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    toLocalDate(addDays(firstDay, index)),
  );
}

export function includesDate(range: DateRange, date: string): boolean {
  return date >= range.start && date <= range.end;
}
