import { closeRateHistory, getNewestRate, isSameRate } from "../billing/rates";
import { type LocalDateTime, shiftDate } from "../dates/localDate";
import { type Change, type Planner, toRemoval } from "../records/change";
import { listByStudent } from "../records/datedIndex";
import { getStudent, type Records } from "../records/records";
import type { Student } from "../records/types";
import { hasStarted, listUpcomingSessions } from "../schedule/sessionQueries";

export type StudentInput = Omit<
  Student,
  "id" | "rateHistory" | "status" | "inactiveSince" | "createdAt" | "updatedAt"
>;

interface StudentChange extends Change {
  studentId: string;
}

export function planStudentCreation(
  input: StudentInput,
): Planner<StudentChange> {
  return (_records, { createId, timestamp }) => {
    const after: Student = {
      ...input,
      id: createId(),
      status: "active",
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    return { students: [{ after }], studentId: after.id };
  };
}

/** A changed rate applies from `rateEffectiveDate`; without that date it corrects all sessions. */
export function applyStudentInput(
  student: Student,
  input: StudentInput,
  rateEffectiveDate?: string,
): Student {
  const newRate = getNewestRate(input);
  if (isSameRate(newRate, getNewestRate(student)))
    return { ...student, ...input };
  const rateHistory = rateEffectiveDate
    ? closeRateHistory(student, newRate, rateEffectiveDate)
    : undefined;
  return { ...student, ...input, rateHistory };
}

export function planStudentUpdate(
  studentId: string,
  input: StudentInput,
  rateEffectiveDate?: string,
): Planner<StudentChange> {
  return (records, context) => {
    const before = getStudent(records, studentId);
    const after = {
      ...applyStudentInput(before, input, rateEffectiveDate),
      updatedAt: context.timestamp,
    };
    return { students: [{ before, after }], studentId };
  };
}

/** Tests whether saving `input` could reprice a past or attended session. */
export function affectsPastSessions(
  records: Records,
  student: Student,
  input: StudentInput,
  now: LocalDateTime,
): boolean {
  return (
    !isSameRate(getNewestRate(input), getNewestRate(student)) &&
    listByStudent(records.sessions, student.id).some(
      (session) => session.status === "attended" || hasStarted(session, now),
    )
  );
}

/** Returns `today`, or the day after the last attended session if that is later. */
export function getDefaultRateEffectiveDate(
  records: Records,
  studentId: string,
  today: string,
): string {
  const lastAttended = listByStudent(records.sessions, studentId).findLast(
    (session) => session.status === "attended",
  );
  return lastAttended && lastAttended.date >= today
    ? shiftDate(lastAttended.date, 1)
    : today;
}

export function planStudentDeactivation(
  studentId: string,
  upcomingSessions: "keep" | "delete",
): Planner {
  return (records, { now, timestamp }) => {
    const before = getStudent(records, studentId);
    return {
      students: [
        {
          before,
          after: {
            ...before,
            status: "inactive",
            inactiveSince: now.date,
            updatedAt: timestamp,
          },
        },
      ],
      sessions:
        upcomingSessions === "delete"
          ? listUpcomingSessions(records, studentId, now).map(toRemoval)
          : [],
    };
  };
}

export function planStudentReactivation(studentId: string): Planner {
  return (records, { timestamp }) => {
    const before = getStudent(records, studentId);
    return {
      students: [
        {
          before,
          after: {
            ...before,
            status: "active",
            inactiveSince: undefined,
            updatedAt: timestamp,
          },
        },
      ],
    };
  };
}

export function planStudentDeletion(studentId: string): Planner {
  return (records) => ({
    students: [toRemoval(getStudent(records, studentId))],
    sessions: listByStudent(records.sessions, studentId).map(toRemoval),
    payments: listByStudent(records.payments, studentId).map(toRemoval),
    adjustments: listByStudent(records.adjustments, studentId).map(toRemoval),
  });
}
