import type { LocalDateTime } from "../dates/localDate";
import { COLLECTION_NAMES, MAX_ACTIVE_STUDENTS } from "./constants";
import { type DatedIndex, type DatedRecord, updateIndex } from "./datedIndex";
import type { Records } from "./records";
import { RefusalError } from "./refusalError";
import type {
  Adjustment,
  Payment,
  Session,
  Settings,
  Student,
  ViewRange,
} from "./types";

/** An insert has only `after`, a removal only `before`, an update both. */
export interface Edit<T> {
  before?: T;
  after?: T;
}

/** The unit of commit and of undo. */
export interface Change {
  students?: Edit<Student>[];
  sessions?: Edit<Session>[];
  payments?: Edit<Payment>[];
  adjustments?: Edit<Adjustment>[];
  settings?: Edit<Settings>;
  viewRange?: Edit<ViewRange>;
}

/** The impure inputs of a function that plans a change. */
export interface PlanContext {
  now: LocalDateTime;
  timestamp: string;
  createId: () => string;
}

export type Planner<T extends Change = Change> = (
  records: Records,
  context: PlanContext,
) => T;

export function assertStudentLimit(students: Iterable<Student>): void {
  const activeCount = Array.from(students).filter(
    (student) => student.status === "active",
  ).length;
  if (activeCount > MAX_ACTIVE_STUDENTS) throw new RefusalError("studentLimit");
}

function applyStudentEdits(
  students: Records["students"],
  edits: Edit<Student>[] = [],
): Records["students"] {
  if (edits.length === 0) return students;
  const updated = new Map(students);
  for (const { before, after } of edits) {
    if (after) updated.set(after.id, after);
    else if (before) updated.delete(before.id);
  }
  assertStudentLimit(updated.values());
  return updated;
}

function applyIndexEdits<T extends DatedRecord>(
  index: DatedIndex<T>,
  edits: Edit<T>[] = [],
): DatedIndex<T> {
  if (edits.length === 0) return index;
  return updateIndex(
    index,
    edits.flatMap((edit) => edit.before ?? []),
    edits.flatMap((edit) => edit.after ?? []),
  );
}

/** Returns a new snapshot. Throws RefusalError if it would exceed the student limit. */
export function applyChange(records: Records, change: Change): Records {
  return {
    students: applyStudentEdits(records.students, change.students),
    sessions: applyIndexEdits(records.sessions, change.sessions),
    payments: applyIndexEdits(records.payments, change.payments),
    adjustments: applyIndexEdits(records.adjustments, change.adjustments),
    settings: change.settings?.after ?? records.settings,
    viewRange: change.viewRange?.after ?? records.viewRange,
  };
}

function invertEdit<T>(edit: Edit<T>): Edit<T> {
  return { before: edit.after, after: edit.before };
}

export function invertChange(change: Change): Change {
  return {
    students: change.students?.map(invertEdit),
    sessions: change.sessions?.map(invertEdit),
    payments: change.payments?.map(invertEdit),
    adjustments: change.adjustments?.map(invertEdit),
    settings: change.settings && invertEdit(change.settings),
    viewRange: change.viewRange && invertEdit(change.viewRange),
  };
}

export function isEmptyChange(change: Change): boolean {
  return (
    !change.settings &&
    !change.viewRange &&
    COLLECTION_NAMES.every((name) => !change[name]?.length)
  );
}

export function toRemoval<T>(record: T): Edit<T> {
  return { before: record };
}
