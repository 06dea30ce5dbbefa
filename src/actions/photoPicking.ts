import type { StudentDraft } from "../domain/settings/preferences";
import type {
  ImagePickResult,
  ImageSource,
  Services,
} from "../interfaces/services";
import { ignoreFailure } from "./fileOperations";
import { updatePreferences } from "./preferences";
import type { Workspace } from "./workspace";

const MAX_PHOTO_SIZE = 800;

type PhotoResult =
  | { status: "picked"; base64Jpeg: string }
  | { status: "cancelled" | "denied" | "unreadable" };

async function convertToPhoto(
  { images, files }: Services,
  pickResult: ImagePickResult,
): Promise<PhotoResult> {
  if (pickResult.status !== "picked") return pickResult;
  try {
    const jpeg = await images.createSquareJpeg(pickResult.uri, MAX_PHOTO_SIZE);
    await ignoreFailure(files.openTemporaryFile(jpeg.uri).remove());
    return { status: "picked", base64Jpeg: jpeg.base64 };
  } catch {
    return { status: "unreadable" };
  } finally {
    await ignoreFailure(files.openTemporaryFile(pickResult.uri).remove());
  }
}

/** Keeps `studentDraft` stored while the picker is open: see recoverStudentDraft. */
export async function pickPhoto(
  workspace: Workspace,
  source: ImageSource,
  studentDraft: StudentDraft,
): Promise<PhotoResult> {
  const { services } = workspace;
  await ignoreFailure(updatePreferences(workspace, { studentDraft }));
  try {
    return await convertToPhoto(
      services,
      await services.images.pickImage(source),
    );
  } finally {
    await ignoreFailure(
      updatePreferences(workspace, { studentDraft: undefined }),
    );
  }
}

/** Returns the form and photo of a pick during which the system ended the app. */
export async function recoverStudentDraft(
  workspace: Workspace,
): Promise<StudentDraft | undefined> {
  const { services, state } = workspace;
  const { studentDraft } = state.getState().preferences;
  if (!studentDraft) return undefined;

  await ignoreFailure(
    updatePreferences(workspace, { studentDraft: undefined }),
  );
  const result = await convertToPhoto(
    services,
    await services.images.takePendingImage(),
  );
  if (result.status !== "picked") return studentDraft;
  return {
    ...studentDraft,
    values: {
      ...studentDraft.values,
      photo: { action: "replace", base64Jpeg: result.base64Jpeg },
    },
  };
}
