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

/**
 * Encodes a backup that import will not refuse for its size. If the full one
 * is too large, calls `confirmPhotoOmission` and resolves to undefined on "no".
 */
export async function prepareBackup(
  workspace: Workspace,
  confirmPhotoOmission: () => Promise<boolean>,
) {
  const fullBackup = await buildBackup(workspace, () => true);
  if (fullBackup.bytes.length <= MAX_BACKUP_BYTES) return fullBackup;
  if (!(await confirmPhotoOmission())) return undefined;

  const reducedBackup = await buildBackup(
    workspace,
    (student) => student.status === "active",
  );
  if (reducedBackup.bytes.length > MAX_BACKUP_BYTES)
    throw new RefusalError("exportTooLarge");
  return reducedBackup;
}

/** Resolves to the file's name, or undefined if the user cancelled the directory picker. */
export async function deliverBackup(
  workspace: Workspace,
  bytes: Uint8Array,
  destination: ExportDestination,
): Promise<string | undefined> {
  const { services } = workspace;
  const now = toLocalDateTime(services.system.getNow());
  const file = { name: getBackupFileName(now), mimeType: "application/json" };
  if (destination === "shareSheet") {
    await shareBytes(services, bytes, file);
  } else if (
    (await services.sharing.saveToDirectory?.(bytes, file)) !== "saved"
  ) {
    return undefined;
  }

  await ignoreFailure(
    updatePreferences(workspace, {
      lastExportDate: now.date,
      unexportedSince: undefined,
    }),
  );
  return file.name;
}
