import {
  encodeBackup,
  getBackupFileName,
  MAX_BACKUP_BYTES,
} from "../domain/backup/exportFile";
import { toLocalDateTime } from "../domain/dates/localDate";
import { toDataset } from "../domain/records/records";
import { RefusalError } from "../domain/records/refusalError";
import type { Student } from "../domain/records/types";
import { ignoreFailure } from "./fileOperations";
import { readPhotos } from "./photoFiles";
import { updatePreferences } from "./preferences";
import { shareBytes } from "./sharing";
import type { Workspace } from "./workspace";

export type ExportDestination = "shareSheet" | "directory";

interface ExportOptions {
  destination: ExportDestination;
  /** Called only if the full backup exceeds MAX_BACKUP_BYTES. */
  confirmPhotoOmission: () => Promise<boolean>;
}

interface ExportResult {
  fileName: string;
  missingPhotoOwners: Student[];
}

function buildBackup(
  workspace: Workspace,
  includesPhoto: (student: Student) => boolean,
) {
  return workspace.queue.runExclusive(async () => {
    const dataset = toDataset(workspace.state.getState().records);
    const { photos, missingPhotoOwners } = await readPhotos(
      workspace.photos,
      dataset.students.filter(includesPhoto),
    );
    return {
      bytes: encodeBackup(dataset, photos, workspace.services.system.getNow()),
      missingPhotoOwners,
    };
  });
}

/** Resolves to undefined if the user cancelled. Never writes a file that import would refuse for its size. */
export async function exportBackup(
  workspace: Workspace,
  options: ExportOptions,
): Promise<ExportResult | undefined> {
  const { services } = workspace;
  let backup = await buildBackup(workspace, () => true);
  if (backup.bytes.length > MAX_BACKUP_BYTES) {
    if (!(await options.confirmPhotoOmission())) return undefined;
    backup = await buildBackup(
      workspace,
      (student) => student.status === "active",
    );
    if (backup.bytes.length > MAX_BACKUP_BYTES)
      throw new RefusalError("exportTooLarge");
  }

  const now = toLocalDateTime(services.system.getNow());
  const file = { name: getBackupFileName(now), mimeType: "application/json" };
  if (options.destination === "shareSheet") {
    await shareBytes(services, backup.bytes, file);
  } else if (
    (await services.sharing.saveToDirectory?.(backup.bytes, file)) !== "saved"
  ) {
    return undefined;
  }

  await ignoreFailure(
    updatePreferences(workspace, {
      lastExportDate: now.date,
      unexportedSince: undefined,
    }),
  );
  return { fileName: file.name, missingPhotoOwners: backup.missingPhotoOwners };
}
