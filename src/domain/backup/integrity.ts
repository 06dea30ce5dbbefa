import { getMaxAmount } from "../money/currencies";
import { COLLECTION_NAMES } from "../records/constants";
import type { Dataset, StoredRecord } from "../records/types";
import type { ValidationCode } from "../records/validationCode";
import { InvalidBackupError } from "./invalidBackupError";

function getLargestAmount(record: StoredRecord): number {
  if ("amount" in record) return record.amount;
  if ("defaultRate" in record) {
    return (record.rateHistory ?? []).reduce(
      (largest, rate) => Math.max(largest, rate.amount),
      record.defaultRate,
    );
  }
  return Math.max(record.rateOverride ?? 0, record.missedFee ?? 0);
}

/** Checks the rules that span records: unique ids, existing students and the currency's amount limit. */
export function assertIntegrity(dataset: Dataset): void {
  const studentIds = new Set(dataset.students.map((student) => student.id));
  const maxAmount = getMaxAmount(dataset.settings.currency);

  function findViolation(
    record: StoredRecord,
    seenIds: Set<string>,
  ): ValidationCode | undefined {
    if (seenIds.has(record.id)) return "idRepeated";
    if ("studentId" in record && !studentIds.has(record.studentId))
      return "studentUnknown";
    if (getLargestAmount(record) > maxAmount) return "amountTooLarge";
    return undefined;
  }

  for (const name of COLLECTION_NAMES) {
    const seenIds = new Set<string>();
    dataset[name].forEach((record, index) => {
      const code = findViolation(record, seenIds);
      if (code)
        throw new InvalidBackupError({
          kind: "field",
          path: `${name}[${index}]`,
          code,
        });
      seenIds.add(record.id);
    });
  }
}

/** Makes ids unique across collections, as RecordStore.remove requires, and updates references. */
export function resolveIdCollisions(
  dataset: Dataset,
  createId: () => string,
): Dataset {
  const usedIds = new Set(dataset.students.map((student) => student.id));

  /** Reserves the ids of `records` and returns a function that maps each to its final id. */
  function reserveIds(
    records: readonly StoredRecord[],
  ): (id: string) => string {
    const replacements = new Map<string, string>();
    for (const { id } of records) {
      if (usedIds.has(id)) replacements.set(id, createId());
      usedIds.add(id);
    }
    return (id) => replacements.get(id) ?? id;
  }

  const mapSessionId = reserveIds(dataset.sessions);
  const mapPaymentId = reserveIds(dataset.payments);
  const mapAdjustmentId = reserveIds(dataset.adjustments);
  return {
    ...dataset,
    sessions: dataset.sessions.map((session) => ({
      ...session,
      id: mapSessionId(session.id),
      copiedFromId: session.copiedFromId && mapSessionId(session.copiedFromId),
    })),
    payments: dataset.payments.map((payment) => ({
      ...payment,
      id: mapPaymentId(payment.id),
      sessionId: payment.sessionId && mapSessionId(payment.sessionId),
    })),
    adjustments: dataset.adjustments.map((adjustment) => ({
      ...adjustment,
      id: mapAdjustmentId(adjustment.id),
    })),
  };
}
