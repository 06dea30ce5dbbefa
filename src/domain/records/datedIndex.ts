import { type DateRange, includesDate } from "../dates/periods";
import type { RecordKey } from "./types";

export interface DatedRecord extends RecordKey {
  date: string;
  startTime?: string;
  createdAt?: string;
}

type Buckets<T> = ReadonlyMap<string, readonly T[]>;

/**
 * An immutable collection bucketed by month and by student, each bucket in
 * chronological order. An update copies only the buckets that it touches, so
 * bucket identity is a valid cache key.
 */
export interface DatedIndex<T> {
  byMonth: Buckets<T>;
  byStudent: Buckets<T>;
  count: number;
}

const EMPTY_BUCKET: readonly never[] = [];

const getMonthKey = (record: DatedRecord) => record.date.slice(0, 7);
const getStudentKey = (record: DatedRecord) => record.studentId;
const getTimeKey = (record: DatedRecord) =>
  record.startTime ?? record.createdAt ?? "";

export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareChronologically(
  left: DatedRecord,
  right: DatedRecord,
): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(getTimeKey(left), getTimeKey(right)) ||
    compareStrings(left.id, right.id)
  );
}

export function groupRecords<T>(
  records: readonly T[],
  getKey: (record: T) => string,
): Map<string, T[]> {
  const buckets = new Map<string, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(record);
    else buckets.set(key, [record]);
  }
  return buckets;
}

export function createIndex<T extends DatedRecord>(
  records: readonly T[],
): DatedIndex<T> {
  const sorted = [...records].sort(compareChronologically);
  return {
    byMonth: groupRecords(sorted, getMonthKey),
    byStudent: groupRecords(sorted, getStudentKey),
    count: sorted.length,
  };
}

function updateBuckets<T extends DatedRecord>(
  buckets: Buckets<T>,
  removed: readonly T[],
  added: readonly T[],
  getKey: (record: T) => string,
): Buckets<T> {
  const removedIds = new Set(removed.map((record) => record.id));
  const addedByKey = groupRecords(added, getKey);
  const updated = new Map(buckets);
  for (const key of new Set([...removed, ...added].map(getKey))) {
    const bucket = (buckets.get(key) ?? EMPTY_BUCKET)
      .filter((record) => !removedIds.has(record.id))
      .concat(addedByKey.get(key) ?? EMPTY_BUCKET)
      .sort(compareChronologically);
    if (bucket.length > 0) updated.set(key, bucket);
    else updated.delete(key);
  }
  return updated;
}

export function updateIndex<T extends DatedRecord>(
  index: DatedIndex<T>,
  removed: readonly T[],
  added: readonly T[],
): DatedIndex<T> {
  return {
    byMonth: updateBuckets(index.byMonth, removed, added, getMonthKey),
    byStudent: updateBuckets(index.byStudent, removed, added, getStudentKey),
    count: index.count - removed.length + added.length,
  };
}

export function listByStudent<T>(
  index: DatedIndex<T>,
  studentId: string,
): readonly T[] {
  return index.byStudent.get(studentId) ?? EMPTY_BUCKET;
}

/** Lists the records dated within `range`, of all students if `studentId` is absent or empty. */
export function listInRange<T extends DatedRecord>(
  index: DatedIndex<T>,
  range: DateRange,
  studentId?: string,
): T[] {
  const isInRange = (record: T) => includesDate(range, record.date);
  if (studentId) {
    return listByStudent(index, studentId).filter(isInRange);
  }
  const firstMonth = range.start.slice(0, 7);
  return Array.from(index.byMonth.keys())
    .filter((month) => month >= firstMonth && month <= range.end)
    .sort()
    .flatMap((month) => index.byMonth.get(month)?.filter(isInRange) ?? []);
}

export function findRecord<T extends DatedRecord>(
  index: DatedIndex<T>,
  key: RecordKey,
): T | undefined {
  // Recent records, which are the ones edited, are at the end of the bucket.
  return listByStudent(index, key.studentId).findLast(
    (record) => record.id === key.id,
  );
}
