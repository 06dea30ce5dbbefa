import type { RecordCounts } from "../records/records";

const SAFETY_COPY_REASONS = [
  "import",
  "studentDeletion",
  "currencyChange",
] as const;
const RETAINED_COPY_COUNT = 5;
const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(\w+)-(\d+)-(\d+)-(\d+)\.json$/;

export type SafetyCopyReason = (typeof SAFETY_COPY_REASONS)[number];

/** All fields are encoded in the file name, so that listing copies reads no file. */
export interface SafetyCopy {
  /** Orders the copies even if the phone's clock is set back. */
  sequenceNumber: number;
  createdAt: Date;
  reason: SafetyCopyReason;
  counts: RecordCounts;
}

export function getSafetyCopyFileName({
  sequenceNumber,
  createdAt,
  reason,
  counts,
}: SafetyCopy): string {
  const fields = [
    sequenceNumber,
    createdAt.getTime(),
    reason,
    counts.students,
    counts.sessions,
    counts.payments,
  ];
  return `${fields.join("-")}.json`;
}

export function parseSafetyCopyFileName(
  fileName: string,
): SafetyCopy | undefined {
  const [
    ,
    sequenceNumber,
    epochMilliseconds,
    reasonText,
    students,
    sessions,
    payments,
  ] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const reason = SAFETY_COPY_REASONS.find(
    (candidate) => candidate === reasonText,
  );
  if (!reason) return undefined;
  return {
    sequenceNumber: Number(sequenceNumber),
    createdAt: new Date(Number(epochMilliseconds)),
    reason,
    counts: {
      students: Number(students),
      sessions: Number(sessions),
      payments: Number(payments),
    },
  };
}

/** Given `copies` newest first, lists the most recent ones and the latest import's. */
export function listRetainedCopies(
  copies: readonly SafetyCopy[],
): SafetyCopy[] {
  const latestImportCopy = copies.find((copy) => copy.reason === "import");
  return copies.filter(
    (copy, index) => index < RETAINED_COPY_COUNT || copy === latestImportCopy,
  );
}
