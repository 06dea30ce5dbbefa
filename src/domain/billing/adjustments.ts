import { type Planner, toRemoval } from "../records/change";
import { getRecord, getStudent } from "../records/records";
import type { Adjustment, RecordKey } from "../records/types";

/** Updates the adjustment at `key`, or inserts one if `key` is absent. */
export function planAdjustmentSave(
  input: Omit<Adjustment, "id">,
  key?: RecordKey,
): Planner {
  return (records, context) => {
    const student = getStudent(records, input.studentId);
    const before = key && getRecord(records.adjustments, key);
    const id = before?.id ?? context.createId();
    return {
      adjustments: [{ before, after: { ...input, id, studentId: student.id } }],
    };
  };
}

export function planAdjustmentDeletion(key: RecordKey): Planner {
  return (records) => ({
    adjustments: [toRemoval(getRecord(records.adjustments, key))],
  });
}
