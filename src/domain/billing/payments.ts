import { getMaxAmount } from "../money/currencies";
import { type Planner, toRemoval } from "../records/change";
import { listByStudent } from "../records/datedIndex";
import { getRecord, getStudent, type Records } from "../records/records";
import { RefusalError } from "../records/refusalError";
import type {
  Payment,
  PaymentMethod,
  RecordKey,
  Session,
  Student,
} from "../records/types";
import { getBalance } from "./balance";
import { getBilledCharge } from "./charges";

type PaymentInput = Omit<Payment, "id" | "createdAt">;

export function getLastPaymentMethod(
  records: Records,
  studentId: string,
): PaymentMethod {
  return listByStudent(records.payments, studentId).at(-1)?.method ?? "cash";
}

export function findSessionPayment(
  records: Records,
  session: Session,
): Payment | undefined {
  return listByStudent(records.payments, session.studentId).find(
    (payment) => payment.sessionId === session.id,
  );
}

/** Returns the one-tap payment on offer for `session`, if there is one. */
export function getQuickPayment(
  records: Records,
  session: Session,
  student: Student,
): Pick<Payment, "amount" | "method"> | undefined {
  const amount = Math.min(
    getBilledCharge(session, student),
    getBalance(records, student),
    getMaxAmount(records.settings.currency),
  );
  if (amount <= 0 || findSessionPayment(records, session)) return undefined;
  return { amount, method: getLastPaymentMethod(records, student.id) };
}

/** Updates the payment at `key`, or inserts one if `key` is absent. */
export function planPaymentSave(input: PaymentInput, key?: RecordKey): Planner {
  return (records, context) => {
    const student = getStudent(records, input.studentId);
    const before = key && getRecord(records.payments, key);
    const base = before ?? {
      id: context.createId(),
      createdAt: context.timestamp,
    };
    return {
      payments: [
        { before, after: { ...base, ...input, studentId: student.id } },
      ],
    };
  };
}

export function planQuickPayment(sessionKey: RecordKey): Planner {
  return (records, context) => {
    const session = getRecord(records.sessions, sessionKey);
    const offer = getQuickPayment(
      records,
      session,
      getStudent(records, session.studentId),
    );
    if (!offer) throw new RefusalError("nothingDue");
    const planSave = planPaymentSave({
      ...offer,
      studentId: session.studentId,
      sessionId: session.id,
      date: context.now.date,
      note: "",
    });
    return planSave(records, context);
  };
}

export function planPaymentDeletion(key: RecordKey): Planner {
  return (records) => ({
    payments: [toRemoval(getRecord(records.payments, key))],
  });
}
