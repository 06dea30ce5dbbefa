import {
  HOURS_PER_DAY,
  MINUTES_PER_HOUR,
  toTime,
} from "../../domain/dates/localDate";
import { sumBy } from "../../domain/money/arithmetic";
import type { Timetable } from "../../domain/schedule/timetable";
import { MIN_TOUCH_TARGET } from "../../theme/tokens";

export const BLOCK_GAP = 2;

const GUTTER_WIDTH = 44;
const MIN_HOUR_HEIGHT = 64;
const SCROLLING_COLUMN_WIDTH = 62;
const MIN_BLOCK_SIZE = MIN_TOUCH_TARGET + BLOCK_GAP;
const SLOT_MINUTES = 30;

/** Maps times to vertical offsets. */
export interface TimeAxis {
  firstHour: number;
  endHour: number;
  hourHeight: number;
}

interface GridGeometry extends TimeAxis {
  gutterWidth: number;
  columnWidths: number[];
  scrollsHorizontally: boolean;
}

/** Sizes the grid so that every block is a full touch target, and fills `viewportWidth` if there is room. */
export function calculateGridGeometry(
  timetable: Timetable,
  viewportWidth: number,
  fontScale: number,
): GridGeometry {
  const scale = Math.max(1, fontScale);
  const gutterWidth = GUTTER_WIDTH * scale;
  const listMinWidths = (columnWidth: number) =>
    timetable.days.map(
      (day) => Math.max(columnWidth, day.laneCount * MIN_BLOCK_SIZE) * scale,
    );
  const getFreeWidth = (widths: number[]) =>
    viewportWidth - gutterWidth - sumBy(widths, (width) => width);

  // Narrow columns are used only where they avoid scrolling.
  const narrowWidths = listMinWidths(MIN_BLOCK_SIZE);
  const minWidths =
    getFreeWidth(narrowWidths) >= 0
      ? narrowWidths
      : listMinWidths(SCROLLING_COLUMN_WIDTH);
  const freeWidth = getFreeWidth(minWidths);
  return {
    firstHour: timetable.firstHour,
    endHour: timetable.endHour,
    hourHeight: Math.ceil(
      Math.max(
        MIN_HOUR_HEIGHT,
        (MIN_BLOCK_SIZE * MINUTES_PER_HOUR) / timetable.shortestBlockMinutes,
      ) * scale,
    ),
    gutterWidth,
    columnWidths: minWidths.map(
      (width) => width + Math.max(0, freeWidth) / minWidths.length,
    ),
    scrollsHorizontally: freeWidth < 0,
  };
}

export function getGridHeight({
  firstHour,
  endHour,
  hourHeight,
}: TimeAxis): number {
  return (endHour - firstHour) * hourHeight;
}

export function getMinuteOffset(
  { firstHour, hourHeight }: TimeAxis,
  minute: number,
): number {
  return (minute / MINUTES_PER_HOUR - firstHour) * hourHeight;
}

/** Returns the start time of the half-hour slot at vertical `offset`. */
export function getSlotTime(
  { firstHour, hourHeight }: TimeAxis,
  offset: number,
): string {
  const minute =
    (firstHour + Math.max(0, offset) / hourHeight) * MINUTES_PER_HOUR;
  const lastSlotMinute = HOURS_PER_DAY * MINUTES_PER_HOUR - SLOT_MINUTES;
  return toTime(
    Math.min(lastSlotMinute, Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES),
  );
}
