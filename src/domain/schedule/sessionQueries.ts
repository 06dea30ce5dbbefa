import {
  countDaysBetween,
  getWeekday,
  HOURS_PER_DAY,
  type LocalDateTime,
  MINUTES_PER_HOUR,
  shiftDate,
  toMinutes,
} from "../dates/localDate";
import {
  compareChronologically,
  listByStudent,
  listInRange,
} from "../records/datedIndex";
import type { Records } from "../records/records";
import type { Session } from "../records/types";

export type TimeSlot = Pick<Session, "date" | "startTime" | "durationMin">;

const scheduledCache = new WeakMap<readonly Session[], Session[]>();

function filterScheduled(bucket: readonly Session[]): Session[] {
  let scheduled = scheduledCache.get(bucket);
  if (!scheduled) {
    scheduled = bucket.filter((session) => session.status === "scheduled");
    scheduledCache.set(bucket, scheduled);
  }
  return scheduled;
}

export function hasStarted(session: Session, now: LocalDateTime): boolean {
  return session.date === now.date
    ? session.startTime <= now.time
    : session.date < now.date;
}

/** Lists the student's scheduled sessions that start after `now`. */
export function listUpcomingSessions(
  records: Records,
  studentId: string,
  now: LocalDateTime,
): Session[] {
  return filterScheduled(listByStudent(records.sessions, studentId)).filter(
    (session) => !hasStarted(session, now),
  );
}

/** Lists the sessions that have started and are still scheduled, newest first. */
export function listUnmarkedSessions(
  records: Records,
  now: LocalDateTime,
): Session[] {
  return Array.from(records.sessions.byStudent.values())
    .flatMap(filterScheduled)
    .filter((session) => hasStarted(session, now))
    .sort((left, right) => compareChronologically(right, left));
}

/** Lists the student's later scheduled sessions on the same weekday and start time. */
export function listFollowingSessions(
  records: Records,
  session: Session,
): Session[] {
  const weekday = getWeekday(session.date);
  return filterScheduled(
    listByStudent(records.sessions, session.studentId),
  ).filter(
    (other) =>
      other.date > session.date &&
      other.startTime === session.startTime &&
      getWeekday(other.date) === weekday,
  );
}

/** Returns the note of the student's previous session, passing over unattended sessions that have none. */
export function getPreviousNote(records: Records, session: Session): string {
  const previous = listByStudent(records.sessions, session.studentId).findLast(
    (other) =>
      compareChronologically(other, session) < 0 &&
      (other.status === "attended" || other.note !== ""),
  );
  return previous?.note ?? "";
}

/** Lists the sessions that share time with `slot` and are not cancelled, across midnight too. */
export function listOverlappingSessions(
  records: Records,
  slot: TimeSlot,
): Session[] {
  const slotStart = toMinutes(slot.startTime);
  const adjacentDays = {
    start: shiftDate(slot.date, -1),
    end: shiftDate(slot.date, 1),
  };
  return listInRange(records.sessions, adjacentDays).filter((session) => {
    const dayOffset = countDaysBetween(slot.date, session.date);
    const start =
      dayOffset * HOURS_PER_DAY * MINUTES_PER_HOUR +
      toMinutes(session.startTime);
    return (
      session.status !== "cancelled" &&
      start < slotStart + slot.durationMin &&
      slotStart < start + session.durationMin
    );
  });
}
