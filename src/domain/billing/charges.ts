import { MINUTES_PER_HOUR } from "../dates/localDate";
import { divideHalfUp } from "../money/arithmetic";
import type {
  Adjustment,
  Session,
  SessionStatus,
  Student,
} from "../records/types";
import { getRateOnDate, type Rate } from "./rates";

type PricedSession = Pick<
  Session,
  "date" | "durationMin" | "rateOverride" | "rateOverrideUnit"
>;

/** Returns the session's override, or else the student's rate on its date. */
export function getSessionRate(session: PricedSession, student: Student): Rate {
  const rate = getRateOnDate(student, session.date);
  if (session.rateOverride === undefined) return rate;
  return {
    amount: session.rateOverride,
    unit: session.rateOverrideUnit ?? rate.unit,
  };
}

/** Returns what `session` costs if it is attended. */
export function getSessionCharge(
  session: PricedSession,
  student: Student,
): number {
  const { amount, unit } = getSessionRate(session, student);
  return unit === "hour"
    ? divideHalfUp(amount * session.durationMin, MINUTES_PER_HOUR)
    : amount;
}

export function isMissed(status: SessionStatus): boolean {
  return status === "absent" || status === "cancelled";
}

export function getBilledCharge(session: Session, student: Student): number {
  return session.status === "attended" ? getSessionCharge(session, student) : 0;
}

export function getMissedFee(
  session: Pick<Session, "status" | "missedFee">,
): number {
  return isMissed(session.status) ? (session.missedFee ?? 0) : 0;
}

/** Returns what `session` adds to the balance in its current status. */
export function getSessionDebit(session: Session, student: Student): number {
  return getBilledCharge(session, student) + getMissedFee(session);
}

/** Returns the amount to show beside `session`; undefined if it was missed without a fee. */
export function getSessionPrice(
  session: Session,
  student: Student,
): number | undefined {
  if (!isMissed(session.status)) return getSessionCharge(session, student);
  return session.missedFee || undefined;
}

export function getAdjustmentDebit(adjustment: Adjustment): number {
  return adjustment.kind === "charge" ? adjustment.amount : -adjustment.amount;
}
