import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:mm. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;

/** `time` defaults to noon, which no daylight-saving change moves to another day. */
export function parseLocalDate(date: string, time = "12:00"): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 0, toMinutes(time));
}

export function toLocalDate(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return { date: toLocalDate(instant), time: lightFormat(instant, "HH:mm") };
}

export function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(start: string, end: string): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

export function getWeekday(date: string): number {
  return parseLocalDate(date).getDay();
}

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Converts minutes since midnight to HH:mm, wrapping past midnight. */
export function toTime(minutes: number): string {
  const hour = Math.floor(minutes / MINUTES_PER_HOUR) % HOURS_PER_DAY;
  const minute = minutes % MINUTES_PER_HOUR;
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

/** Returns the first full hour after `time`, but no later than 23:00. */
export function getNextFullHour(time: string): string {
  const nextHour = Math.floor(toMinutes(time) / MINUTES_PER_HOUR) + 1;
  return toTime(Math.min(nextHour, HOURS_PER_DAY - 1) * MINUTES_PER_HOUR);
}
