import { ALL_DATES } from "../dates/periods";
import {
  createIndex,
  type DatedIndex,
  type DatedRecord,
  findRecord,
  listInRange,
} from "./datedIndex";
import { RefusalError } from "./refusalError";
import type {
  Adjustment,
  Dataset,
  Payment,
  RecordKey,
  Session,
  Settings,
  Student,
  ViewRange,
} from "./types";

/** An immutable, indexed snapshot of everything stored. */
export interface Records {
  students: ReadonlyMap<string, Student>;
  sessions: DatedIndex<Session>;
  payments: DatedIndex<Payment>;
  adjustments: DatedIndex<Adjustment>;
  settings: Settings;
  viewRange: ViewRange;
}

export interface RecordCounts {
  students: number;
  sessions: number;
  payments: number;
}

export function createRecords(dataset: Dataset): Records {
  return {
    students: new Map(dataset.students.map((student) => [student.id, student])),
    sessions: createIndex(dataset.sessions),
    payments: createIndex(dataset.payments),
    adjustments: createIndex(dataset.adjustments),
    settings: dataset.settings,
    viewRange: dataset.viewRange,
  };
}

export function toDataset(records: Records): Dataset {
  return {
    students: Array.from(records.students.values()),
    sessions: listInRange(records.sessions, ALL_DATES),
    payments: listInRange(records.payments, ALL_DATES),
    adjustments: listInRange(records.adjustments, ALL_DATES),
    settings: records.settings,
    viewRange: records.viewRange,
  };
}

export function countRecords(records: Records): RecordCounts {
  return {
    students: records.students.size,
    sessions: records.sessions.count,
    payments: records.payments.count,
  };
}

export function getStudent(records: Records, studentId: string): Student {
  const student = records.students.get(studentId);
  if (!student) throw new RefusalError("recordNotFound");
  return student;
}

export function getRecord<T extends DatedRecord>(
  index: DatedIndex<T>,
  key: RecordKey,
): T {
  const record = findRecord(index, key);
  if (!record) throw new RefusalError("recordNotFound");
  return record;
}
