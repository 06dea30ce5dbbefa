import { isMissed } from "../billing/charges";
import { countDaysBetween, shiftDate } from "../dates/localDate";
import type { DateRange } from "../dates/periods";
import { type Edit, type Planner, toRemoval } from "../records/change";
import { listInRange } from "../records/datedIndex";
import { getRecord, getStudent, type Records } from "../records/records";
import type { RecordKey, Session, SessionStatus } from "../records/types";
import { listFollowingSessions, type TimeSlot } from "./sessionQueries";

export type SessionInput = Omit<Session, "id" | "copiedFromId">;

/** Whether an edit also applies to the sessions of listFollowingSessions. */
export type EditScope = "single" | "following";

export interface SessionChange {
  sessions: Edit<Session>[];
}

export function isSameSlot(left: TimeSlot, right: TimeSlot): boolean {
  return (
    left.date === right.date &&
    left.startTime === right.startTime &&
    left.durationMin === right.durationMin
  );
}

export function planSessionCreation(
  input: SessionInput,
): Planner<SessionChange> {
  return (records, context) => {
    const student = getStudent(records, input.studentId);
    return {
      sessions: [
        { after: { ...input, id: context.createId(), studentId: student.id } },
      ],
    };
  };
}

function rescheduleFollowing(
  records: Records,
  original: Session,
  slot: TimeSlot,
): Edit<Session>[] {
  const dayOffset = countDaysBetween(original.date, slot.date);
  const isResized = slot.durationMin !== original.durationMin;
  return listFollowingSessions(records, original).map((before) => ({
    before,
    after: {
      ...before,
      date: shiftDate(before.date, dayOffset),
      startTime: slot.startTime,
      durationMin: isResized ? slot.durationMin : before.durationMin,
    },
  }));
}

export function planSessionUpdate(
  key: RecordKey,
  input: Partial<SessionInput>,
  scope: EditScope,
): Planner<SessionChange> {
  return (records) => {
    const before = getRecord(records.sessions, key);
    const student = getStudent(records, input.studentId ?? before.studentId);
    const after = { ...before, ...input, studentId: student.id };
    const following =
      scope === "following" ? rescheduleFollowing(records, before, after) : [];
    return { sessions: [{ before, after }, ...following] };
  };
}

export function planSessionDeletion(
  key: RecordKey,
  scope: EditScope,
): Planner<SessionChange> {
  return (records) => {
    const session = getRecord(records.sessions, key);
    const following =
      scope === "following" ? listFollowingSessions(records, session) : [];
    return { sessions: [session, ...following].map(toRemoval) };
  };
}

function toStatusEdit(before: Session, status: SessionStatus): Edit<Session> {
  // Dropping the fee keeps it from reappearing when the session is missed again.
  const keepsFee = isMissed(before.status) && isMissed(status);
  return {
    before,
    after: {
      ...before,
      status,
      missedFee: keepsFee ? before.missedFee : undefined,
    },
  };
}

export function planStatusChange(
  keys: readonly RecordKey[],
  status: SessionStatus,
): Planner<SessionChange> {
  return (records) => ({
    sessions: keys
      .map((key) => getRecord(records.sessions, key))
      .filter((session) => session.status !== status)
      .map((session) => toStatusEdit(session, status)),
  });
}

/** Lists the sessions that time off in `range` cancels; without `studentId`, everyone's. */
export function listTimeOffSessions(
  records: Records,
  range: DateRange,
  studentId?: string,
): Session[] {
  return listInRange(records.sessions, range, studentId).filter(
    (session) => session.status === "scheduled",
  );
}

export function planTimeOff(
  range: DateRange,
  studentId?: string,
): Planner<SessionChange> {
  return (records) => ({
    sessions: listTimeOffSessions(records, range, studentId).map((session) =>
      toStatusEdit(session, "cancelled"),
    ),
  });
}
