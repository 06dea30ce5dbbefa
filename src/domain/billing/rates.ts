import { shiftDate } from "../dates/localDate";
import { MIN_DATE } from "../records/constants";
import type { RateUnit, Student } from "../records/types";

export interface Rate {
  amount: number;
  unit: RateUnit;
}

export function isSameRate(left: Rate, right: Rate): boolean {
  return left.amount === right.amount && left.unit === right.unit;
}

export function getNewestRate(
  student: Pick<Student, "defaultRate" | "rateUnit">,
): Rate {
  return { amount: student.defaultRate, unit: student.rateUnit };
}

export function getRateOnDate(student: Student, date: string): Rate {
  return (
    student.rateHistory?.find((rate) => date <= rate.lastDate) ??
    getNewestRate(student)
  );
}

/** Returns the history that keeps the student's rates before `effectiveDate`, from which `newRate` applies. */
export function closeRateHistory(
  student: Student,
  newRate: Rate,
  effectiveDate: string,
): Student["rateHistory"] {
  if (effectiveDate <= MIN_DATE) return undefined;
  const lastDate = shiftDate(effectiveDate, -1);
  const history = (student.rateHistory ?? []).filter(
    (rate) => rate.lastDate < lastDate,
  );
  const previousRate = getRateOnDate(student, lastDate);
  if (!isSameRate(previousRate, newRate))
    history.push({ ...previousRate, lastDate });
  return history.length > 0 ? history : undefined;
}
