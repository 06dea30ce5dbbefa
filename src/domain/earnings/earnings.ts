import type { StudentAmount } from "../billing/balance";
import { getBilledCharge, getMissedFee } from "../billing/charges";
import { DAYS_PER_WEEK, shiftDate } from "../dates/localDate";
import { type DateRange, getPeriodRange, includesDate } from "../dates/periods";
import { sumAmounts, sumBy } from "../money/arithmetic";
import { listInRange } from "../records/datedIndex";
import { getStudent, type Records } from "../records/records";

export interface Earnings {
  received: number;
  /** Attended sessions only. */
  billed: number;
  missedFees: number;
  extraCharges: number;
  discounts: number;
  /** Amount received from each student, largest first. */
  ranking: StudentAmount[];
}

interface WeeklyIncome {
  weekStartDate: string;
  amount: number;
}

export function calculateEarnings(
  records: Records,
  range: DateRange,
): Earnings {
  const sessions = listInRange(records.sessions, range);
  const payments = listInRange(records.payments, range);
  const adjustments = listInRange(records.adjustments, range);

  const receivedByStudent = new Map<string, number>();
  for (const { studentId, amount } of payments) {
    receivedByStudent.set(
      studentId,
      (receivedByStudent.get(studentId) ?? 0) + amount,
    );
  }

  return {
    received: sumAmounts(payments),
    billed: sumBy(sessions, (session) =>
      getBilledCharge(session, getStudent(records, session.studentId)),
    ),
    missedFees: sumBy(sessions, getMissedFee),
    extraCharges: sumAmounts(
      adjustments.filter(({ kind }) => kind === "charge"),
    ),
    discounts: sumAmounts(
      adjustments.filter(({ kind }) => kind === "discount"),
    ),
    ranking: Array.from(receivedByStudent, ([studentId, amount]) => ({
      student: getStudent(records, studentId),
      amount,
    })).sort((left, right) => right.amount - left.amount),
  };
}

/** The chart ends with the last week of `range`, or with this week if `range` includes `today`. */
export function getChartEndDate(range: DateRange, today: string): string {
  return includesDate(range, today) ? today : range.end;
}

/** Lists the amount received in each of the `weekCount` weeks up to that of `lastDate`. */
export function listWeeklyIncome(
  records: Records,
  lastDate: string,
  weekCount: number,
): WeeklyIncome[] {
  const lastWeek = getPeriodRange("week", lastDate, records.settings.weekStart);
  const start = shiftDate(lastWeek.start, -(weekCount - 1) * DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, index) => ({
    weekStartDate: shiftDate(start, index * DAYS_PER_WEEK),
    amount: 0,
  }));
  for (const payment of listInRange(records.payments, {
    start,
    end: lastWeek.end,
  })) {
    const week = weeks.findLast(
      ({ weekStartDate }) => weekStartDate <= payment.date,
    );
    if (week) week.amount += payment.amount;
  }
  return weeks;
}
