import type { BackupPhoto } from "../domain/backup/exportFile";
import type { Student } from "../domain/records/types";
import type { FileDirectory } from "../interfaces/files";
import { ignoreFailure, removeFilesExcept } from "./fileOperations";
import type { Workspace } from "./workspace";

/** Writes a photo under a new name and returns that name, the value of Student.photoPath. */
export async function writePhoto(
  { services, photos }: Pick<Workspace, "services" | "photos">,
  base64Jpeg: string,
): Promise<string> {
  const fileName = `${services.system.createId()}.jpg`;
  await photos.writeBase64(fileName, base64Jpeg);
  return fileName;
}

export async function readPhotos(
  directory: FileDirectory,
  students: readonly Student[],
) {
  const photos: BackupPhoto[] = [];
  const missingPhotoOwners: Student[] = [];
  for (const student of students) {
    if (!student.photoPath) continue;
    const base64Jpeg = await directory.readBase64(student.photoPath);
    if (base64Jpeg) photos.push({ studentId: student.id, base64Jpeg });
    else missingPhotoOwners.push(student);
  }
  return { photos, missingPhotoOwners };
}

/**
 * Queues `task`, then deletes the photos that no stored student refers to:
 * the old ones if it succeeded, the new ones if it failed.
 */
export function runWithPhotoCleanup<T>(
  workspace: Workspace,
  task: () => Promise<T>,
): Promise<T> {
  return workspace.queue.runExclusive(async () => {
    try {
      return await task();
    } finally {
      const students = Array.from(
        workspace.state.getState().records.students.values(),
      );
      const referencedNames = students.flatMap(
        (student) => student.photoPath ?? [],
      );
      await ignoreFailure(removeFilesExcept(workspace.photos, referencedNames));
    }
  });
}
