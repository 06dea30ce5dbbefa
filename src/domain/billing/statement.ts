import { type DateRange, includesDate } from "../dates/periods";
import { sumAmounts } from "../money/arithmetic";
import { compareStrings, listByStudent } from "../records/datedIndex";
import type { Records } from "../records/records";
import type { PaymentMethod, SessionStatus, Student } from "../records/types";
import { getAdjustmentDebit, getMissedFee, getSessionDebit } from "./charges";

/** Holds only what a parent may see: no line carries a note. `amount` is negative for credits. */
export type StatementLine = { id: string; date: string; amount: number } & (
  | { kind: "session"; status: SessionStatus; durationMin: number }
  | { kind: "adjustment"; label: string }
  | { kind: "payment"; method: PaymentMethod }
);

interface Statement {
  openingBalance: number;
  lines: StatementLine[];
  closingBalance: number;
}

function listStatementLines(
  records: Records,
  student: Student,
): StatementLine[] {
  const sessionLines = listByStudent(records.sessions, student.id)
    .filter(
      (session) => session.status === "attended" || getMissedFee(session) > 0,
    )
    .map((session): StatementLine => ({
      kind: "session",
      id: session.id,
      date: session.date,
      amount: getSessionDebit(session, student),
      status: session.status,
      durationMin: session.durationMin,
    }));
  const adjustmentLines = listByStudent(records.adjustments, student.id).map(
    (adjustment): StatementLine => ({
      kind: "adjustment",
      id: adjustment.id,
      date: adjustment.date,
      amount: getAdjustmentDebit(adjustment),
      label: adjustment.label,
    }),
  );
  const paymentLines = listByStudent(records.payments, student.id).map(
    (payment): StatementLine => ({
      kind: "payment",
      id: payment.id,
      date: payment.date,
      amount: -payment.amount,
      method: payment.method,
    }),
  );
  return [...sessionLines, ...adjustmentLines, ...paymentLines];
}

export function buildStatement(
  records: Records,
  student: Student,
  range: DateRange,
): Statement {
  const allLines = listStatementLines(records, student);
  const openingBalance = sumAmounts(
    allLines.filter((line) => line.date < range.start),
  );
  const lines = allLines
    .filter((line) => includesDate(range, line.date))
    .sort((left, right) => compareStrings(left.date, right.date));
  return {
    openingBalance,
    lines,
    closingBalance: openingBalance + sumAmounts(lines),
  };
}
