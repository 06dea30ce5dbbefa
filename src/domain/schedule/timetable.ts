import { HOURS_PER_DAY, MINUTES_PER_HOUR, toMinutes } from "../dates/localDate";
import type { Session } from "../records/types";

/** Shorter sessions are drawn at this length so that they stay tappable. */
const MIN_BLOCK_MINUTES = 30;
const MIN_HOUR_COUNT = 8;
const EMPTY_WEEK_HOURS = { firstHour: 8, endHour: 20 };
const END_OF_DAY_MINUTE = HOURS_PER_DAY * MINUTES_PER_HOUR;

export interface TimetableBlock {
  session: Session;
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  /** Lanes used by the cluster of overlapping blocks that this block belongs to. */
  laneCount: number;
}

export interface TimetableDay {
  date: string;
  blocks: TimetableBlock[];
  laneCount: number;
}

export interface Timetable {
  days: TimetableDay[];
  firstHour: number;
  /** Exclusive. It is 25 if a block drawn just before midnight extends past it. */
  endHour: number;
  shortestBlockMinutes: number;
}

/** Assigns each of the chronologically ordered `sessions` to the first free lane. */
function layOutDay(date: string, sessions: readonly Session[]): TimetableDay {
  const blocks: TimetableBlock[] = [];
  let cluster: TimetableBlock[] = [];
  let laneEnds: number[] = [];

  for (const session of sessions) {
    const startMinute = toMinutes(session.startTime);
    const endMinute = Math.max(
      startMinute + MIN_BLOCK_MINUTES,
      Math.min(startMinute + session.durationMin, END_OF_DAY_MINUTE),
    );
    if (laneEnds.every((laneEnd) => laneEnd <= startMinute)) {
      cluster = [];
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex(
      (laneEnd) => laneEnd <= startMinute,
    );
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = endMinute;

    const block = { session, startMinute, endMinute, laneIndex, laneCount: 1 };
    blocks.push(block);
    cluster.push(block);
    for (const member of cluster) member.laneCount = laneEnds.length;
  }
  return {
    date,
    blocks,
    laneCount: Math.max(1, ...blocks.map((block) => block.laneCount)),
  };
}

/** Covers all blocks with a free hour on each side, and at least MIN_HOUR_COUNT hours. */
function fitHours(
  blocks: readonly TimetableBlock[],
): Pick<Timetable, "firstHour" | "endHour"> {
  if (blocks.length === 0) return EMPTY_WEEK_HOURS;
  const earliestHour = Math.floor(
    Math.min(...blocks.map((block) => block.startMinute)) / MINUTES_PER_HOUR,
  );
  const latestHour = Math.ceil(
    Math.max(...blocks.map((block) => block.endMinute)) / MINUTES_PER_HOUR,
  );
  const firstHour = Math.min(
    Math.max(0, earliestHour - 1),
    HOURS_PER_DAY - MIN_HOUR_COUNT,
  );
  const paddedEndHour = Math.min(
    HOURS_PER_DAY,
    Math.max(latestHour + 1, firstHour + MIN_HOUR_COUNT),
  );
  return { firstHour, endHour: Math.max(latestHour, paddedEndHour) };
}

export function buildTimetable(
  dates: readonly string[],
  sessions: readonly Session[],
): Timetable {
  const days = dates.map((date) =>
    layOutDay(
      date,
      sessions.filter((session) => session.date === date),
    ),
  );
  const blocks = days.flatMap((day) => day.blocks);
  return {
    days,
    ...fitHours(blocks),
    shortestBlockMinutes: Math.min(
      MINUTES_PER_HOUR,
      ...blocks.map((block) => block.endMinute - block.startMinute),
    ),
  };
}
