import { getBalance } from "../billing/balance";
import { applyChange, type Change, type Edit } from "../records/change";
import { getStudent, type Records, toDataset } from "../records/records";
import type { Student } from "../records/types";
import { divideHalfUp } from "./arithmetic";
import { getFractionDigits, toMajorUnits } from "./currencies";

interface BalanceDifference {
  student: Student;
  /** In minor units of the current currency. */
  before: number;
  /** In minor units of the new currency. */
  after: number;
}

function mapToEdits<T>(
  records: readonly T[],
  update: (record: T) => Partial<T>,
): Edit<T>[] {
  return records.map((before) => ({
    before,
    after: { ...before, ...update(before) },
  }));
}

/** Switches to `currency` and rescales every amount so that its face value is kept. */
export function planCurrencyChange(records: Records, currency: string): Change {
  const settings = {
    before: records.settings,
    after: { ...records.settings, currency },
  };
  const exponent =
    getFractionDigits(currency) - getFractionDigits(records.settings.currency);
  if (exponent === 0) return { settings };

  const rescaleAmount = (amount: number) =>
    exponent > 0
      ? amount * 10 ** exponent
      : divideHalfUp(amount, 10 ** -exponent);
  const rescaleOptional = (amount?: number) =>
    amount === undefined ? undefined : rescaleAmount(amount);
  const rescalePositive = (record: { amount: number }) => ({
    amount: Math.max(1, rescaleAmount(record.amount)),
  });

  const dataset = toDataset(records);
  return {
    settings,
    students: mapToEdits(dataset.students, (student) => ({
      defaultRate: rescaleAmount(student.defaultRate),
      rateHistory: student.rateHistory?.map((rate) => ({
        ...rate,
        amount: rescaleAmount(rate.amount),
      })),
    })),
    sessions: mapToEdits(
      dataset.sessions.filter(
        (session) => session.rateOverride || session.missedFee,
      ),
      (session) => ({
        rateOverride: rescaleOptional(session.rateOverride),
        missedFee: rescaleOptional(session.missedFee),
      }),
    ),
    payments: mapToEdits(dataset.payments, rescalePositive),
    adjustments: mapToEdits(dataset.adjustments, rescalePositive),
  };
}

/** Lists the balances whose face value rounding would alter under `currency`. */
export function listRoundingDifferences(
  records: Records,
  currency: string,
): BalanceDifference[] {
  const converted = applyChange(records, planCurrencyChange(records, currency));
  return Array.from(records.students.values(), (student) => ({
    student,
    before: getBalance(records, student),
    after: getBalance(converted, getStudent(converted, student.id)),
  })).filter(
    ({ before, after }) =>
      toMajorUnits(before, records.settings.currency) !==
      toMajorUnits(after, currency),
  );
}
