import * as z from "zod";

import type { Student } from "../records/types";
import type { BackupPhoto } from "./exportFile";

/** The bytes FF D8 FF in base64. */
const JPEG_START_BASE64 = "/9j/";
const JPEG_END_MARKER = "\xff\xd9";
/** A multiple of 4, so that the tail decodes on its own. It allows for padding after the end marker. */
const TAIL_LENGTH = 1024;

const photoRowSchema = z.object({
  studentId: z.string(),
  base64Jpeg: z.string().catch(""),
});

/** Removes a data URI prefix and line wrapping, and restores omitted padding. */
function normalizeBase64(text: string): string {
  const base64 = text.replace(/^data:[^,]*,/, "").replace(/\s/g, "");
  return base64.padEnd(Math.ceil(base64.length / 4) * 4, "=");
}

function isCompleteJpeg(base64: string): boolean {
  return (
    base64.startsWith(JPEG_START_BASE64) &&
    !/[^A-Za-z0-9+/]/.test(base64.replace(/==?$/, "")) &&
    atob(base64.slice(-TAIL_LENGTH)).includes(JPEG_END_MARKER)
  );
}

/** Splits the `photos` rows of a backup into usable and damaged ones. Rows of no known student are dropped. */
export function partitionPhotos(
  rows: readonly unknown[],
  students: readonly Student[],
) {
  const base64ByStudentId = new Map(
    rows
      .flatMap((row) => photoRowSchema.safeParse(row).data ?? [])
      .map((row) => [row.studentId, row.base64Jpeg]),
  );
  const photos: BackupPhoto[] = [];
  const damagedPhotoOwners: Student[] = [];
  for (const student of students) {
    const text = base64ByStudentId.get(student.id);
    if (text === undefined) continue;
    const base64Jpeg = normalizeBase64(text);
    if (isCompleteJpeg(base64Jpeg))
      photos.push({ studentId: student.id, base64Jpeg });
    else damagedPhotoOwners.push(student);
  }
  return { photos, damagedPhotoOwners };
}
