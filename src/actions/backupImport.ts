import { MAX_BACKUP_BYTES } from "../domain/backup/exportFile";
import type { ParsedBackup } from "../domain/backup/parseBackup";
import { createRecords } from "../domain/records/records";
import { RefusalError } from "../domain/records/refusalError";
import type { Dataset } from "../domain/records/types";
import type { Services } from "../interfaces/services";
import { ignoreFailure } from "./fileOperations";
import { runWithPhotoCleanup, writePhoto } from "./photoFiles";
import { trackUnexportedChange } from "./preferences";
import { runWithSafetyCopy } from "./safetyCopies";
import type { Workspace } from "./workspace";

/** Resolves to the picked file's bytes, or undefined if the user cancelled. */
export async function pickBackupFile(
  services: Services,
): Promise<Uint8Array | undefined> {
  const uri = await services.documentPicker.pickDocument();
  if (!uri) return undefined;
  const file = services.files.openTemporaryFile(uri);
  try {
    if ((await file.getSize()) > MAX_BACKUP_BYTES)
      throw new RefusalError("importTooLarge");
    return await file.readBytes();
  } finally {
    await ignoreFailure(file.remove());
  }
}

/** Writes the photos under new names, then replaces all records in one transaction. */
export async function storeBackup(
  target: Pick<Workspace, "services" | "database" | "photos">,
  backup: ParsedBackup,
): Promise<Dataset> {
  const photoPaths = new Map<string, string>();
  for (const { studentId, base64Jpeg } of backup.photos) {
    photoPaths.set(studentId, await writePhoto(target, base64Jpeg));
  }
  const dataset = {
    ...backup.dataset,
    students: backup.dataset.students.map((student) => ({
      ...student,
      photoPath: photoPaths.get(student.id),
    })),
  };
  await target.database.replaceAll(dataset);
  return dataset;
}

export function importBackup(
  workspace: Workspace,
  backup: ParsedBackup,
): Promise<void> {
  return runWithPhotoCleanup(workspace, () =>
    runWithSafetyCopy(workspace, "import", async () => {
      const dataset = await storeBackup(workspace, backup);
      workspace.state.setState({
        records: createRecords(dataset),
        lastChange: undefined,
      });
      await trackUnexportedChange(workspace);
    }),
  );
}
