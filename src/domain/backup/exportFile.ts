import type { LocalDateTime } from "../dates/localDate";
import type { Dataset } from "../records/types";

export const FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface BackupPhoto {
  studentId: string;
  base64Jpeg: string;
}

interface ExportFile extends Dataset {
  formatVersion: typeof FORMAT_VERSION;
  exportedAt: string;
  photos: BackupPhoto[];
}

export function encodeBackup(
  dataset: Dataset,
  photos: BackupPhoto[],
  exportedAt: Date,
): Uint8Array {
  const file: ExportFile = {
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...dataset,
    photos,
  };
  return new TextEncoder().encode(JSON.stringify(file));
}

export function getBackupFileName({ date, time }: LocalDateTime): string {
  return `students-backup-${date.replaceAll("-", "")}-${time.replace(":", "")}.json`;
}
