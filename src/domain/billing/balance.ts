import type { LocalDateTime } from "../dates/localDate";
import { sumAmounts, sumBy } from "../money/arithmetic";
import { listByStudent } from "../records/datedIndex";
import type { Records } from "../records/records";
import type { Adjustment, Payment, Session, Student } from "../records/types";
import { listUpcomingSessions } from "../schedule/sessionQueries";
import {
  getAdjustmentDebit,
  getSessionCharge,
  getSessionDebit,
} from "./charges";

export interface StudentAmount {
  student: Student;
  amount: number;
}

interface CachedBalance {
  sessions: readonly Session[];
  payments: readonly Payment[];
  adjustments: readonly Adjustment[];
  balance: number;
}

const balanceCache = new WeakMap<Student, CachedBalance>();

/** Returns the amount due; a negative result is credit. */
export function getBalance(records: Records, student: Student): number {
  const sessions = listByStudent(records.sessions, student.id);
  const payments = listByStudent(records.payments, student.id);
  const adjustments = listByStudent(records.adjustments, student.id);

  const cached = balanceCache.get(student);
  if (
    cached?.sessions === sessions &&
    cached.payments === payments &&
    cached.adjustments === adjustments
  ) {
    return cached.balance;
  }

  const balance =
    sumBy(sessions, (session) => getSessionDebit(session, student)) +
    sumBy(adjustments, getAdjustmentDebit) -
    sumAmounts(payments);
  balanceCache.set(student, { sessions, payments, adjustments, balance });
  return balance;
}

/** Lists active and inactive students with an amount due, largest first. */
export function listDebtors(records: Records): StudentAmount[] {
  return Array.from(records.students.values(), (student) => ({
    student,
    amount: getBalance(records, student),
  }))
    .filter((entry) => entry.amount > 0)
    .sort((left, right) => right.amount - left.amount);
}

/** Counts the student's upcoming sessions that their credit pays for in full. */
export function countPrepaidSessions(
  records: Records,
  student: Student,
  now: LocalDateTime,
): number {
  let credit = -getBalance(records, student);
  if (credit <= 0) return 0;
  let sessionCount = 0;
  for (const session of listUpcomingSessions(records, student.id, now)) {
    credit -= getSessionCharge(session, student);
    if (credit < 0) break;
    sessionCount += 1;
  }
  return sessionCount;
}
