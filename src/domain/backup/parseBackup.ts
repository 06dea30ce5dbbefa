import * as z from "zod";

import { assertStudentLimit } from "../records/change";
import {
  adjustmentSchema,
  makeOptional,
  paymentSchema,
  sessionSchema,
  settingsSchema,
  studentSchema,
  timestampSchema,
  viewRangeSchema,
} from "../records/schema";
import type { Dataset, Student } from "../records/types";
import type { ValidationCode } from "../records/validationCode";
import { partitionPhotos } from "./backupPhotos";
import { type BackupPhoto, FORMAT_VERSION } from "./exportFile";
import { assertIntegrity, resolveIdCollisions } from "./integrity";
import { InvalidBackupError } from "./invalidBackupError";

export interface ParsedBackup {
  exportedAt: string;
  dataset: Dataset;
  photos: BackupPhoto[];
  /** Students whose photo is left out because it is not a complete JPEG. */
  damagedPhotoOwners: Student[];
}

interface ParseOptions {
  createId: () => string;
  /** Awaited between batches of a large file, with the validated fraction from 0 to 1. */
  onProgress?: (fraction: number) => Promise<void>;
}

const BATCH_SIZE = 5000;

const rowsSchema = z.custom<unknown[]>(Array.isArray);

const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  students: rowsSchema,
  sessions: rowsSchema,
  payments: rowsSchema,
  adjustments: makeOptional(rowsSchema),
  settings: settingsSchema,
  viewRange: viewRangeSchema,
  photos: makeOptional(rowsSchema),
});

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackupError({ kind: "encoding" });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError({
      kind: text.trim() === "" ? "empty" : "syntax",
    });
  }
}

function assertFormatVersion(json: unknown): void {
  if (typeof json !== "object" || json === null || !("formatVersion" in json)) {
    throw new InvalidBackupError({ kind: "notBackup" });
  }
  if (json.formatVersion !== FORMAT_VERSION) {
    throw new InvalidBackupError({
      kind: "version",
      version: JSON.stringify(json.formatVersion).slice(0, 20),
    });
  }
}

const PARSE_CONTEXT = {
  error: (issue: { input?: unknown }): ValidationCode =>
    issue.input === undefined ? "valueMissing" : "valueInvalid",
};

function parseValue<T>(
  schema: z.ZodType<T>,
  value: unknown,
  path: PropertyKey[],
): T {
  const result = schema.safeParse(value, PARSE_CONTEXT);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InvalidBackupError({
    kind: "field",
    path: z.core.toDotPath([...path, ...(issue?.path ?? [])]),
    code: issue?.message ?? "valueInvalid",
  });
}

/**
 * Validates the bytes of a backup file. Throws InvalidBackupError for invalid
 * content, and RefusalError for a valid file that exceeds the student limit.
 */
export async function parseBackup(
  bytes: Uint8Array,
  { createId, onProgress }: ParseOptions,
): Promise<ParsedBackup> {
  const json = parseJson(decodeText(bytes));
  assertFormatVersion(json);
  const {
    exportedAt,
    students,
    sessions,
    payments,
    adjustments = [],
    settings,
    viewRange,
    photos = [],
  } = parseValue(envelopeSchema, json, []);

  const totalRowCount =
    students.length + sessions.length + payments.length + adjustments.length;
  let parsedRowCount = 0;

  async function parseRows<T>(
    name: string,
    schema: z.ZodType<T>,
    rows: unknown[],
  ): Promise<T[]> {
    const records: T[] = [];
    for (const row of rows) {
      records.push(parseValue(schema, row, [name, records.length]));
      parsedRowCount += 1;
      if (parsedRowCount % BATCH_SIZE === 0)
        await onProgress?.(parsedRowCount / totalRowCount);
    }
    return records;
  }

  const dataset: Dataset = {
    students: await parseRows("students", studentSchema, students),
    sessions: await parseRows("sessions", sessionSchema, sessions),
    payments: await parseRows("payments", paymentSchema, payments),
    adjustments: await parseRows("adjustments", adjustmentSchema, adjustments),
    settings,
    viewRange,
  };
  assertIntegrity(dataset);
  assertStudentLimit(dataset.students);
  return {
    exportedAt,
    dataset: resolveIdCollisions(dataset, createId),
    ...partitionPhotos(photos, dataset.students),
  };
}
