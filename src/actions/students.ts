import type { PhotoEdit, StudentFormOutput } from "../domain/forms/studentForm";
import {
  planStudentCreation,
  planStudentDeletion,
  planStudentUpdate,
} from "../domain/students/studentChanges";
import { writeChange } from "./commit";
import { runWithPhotoCleanup, writePhoto } from "./photoFiles";
import { runWithSafetyCopy } from "./safetyCopies";
import type { Workspace } from "./workspace";

interface StudentSaveOptions {
  /** Absent for a new student. */
  studentId?: string;
  rateEffectiveDate?: string;
}

async function applyPhotoEdit(
  workspace: Workspace,
  photo: PhotoEdit,
): Promise<{ photoPath?: string }> {
  switch (photo.action) {
    case "keep":
      return {};
    case "remove":
      return { photoPath: undefined };
    case "replace":
      return { photoPath: await writePhoto(workspace, photo.base64Jpeg) };
  }
}

/** Stores the student with their photo and returns the student's id. */
export function saveStudent(
  workspace: Workspace,
  { photo, ...fields }: StudentFormOutput,
  { studentId, rateEffectiveDate }: StudentSaveOptions,
): Promise<string> {
  return runWithPhotoCleanup(workspace, async () => {
    const input = { ...fields, ...(await applyPhotoEdit(workspace, photo)) };
    const change = await writeChange(
      workspace,
      studentId
        ? planStudentUpdate(studentId, input, rateEffectiveDate)
        : planStudentCreation(input),
    );
    return change.studentId;
  });
}

export function deleteStudent(
  workspace: Workspace,
  studentId: string,
): Promise<void> {
  return runWithPhotoCleanup(workspace, () =>
    runWithSafetyCopy(workspace, "studentDeletion", () =>
      writeChange(workspace, planStudentDeletion(studentId)),
    ),
  );
}
