import { encodeBackup } from "../domain/backup/exportFile";
import {
  getSafetyCopyFileName,
  listRetainedCopies,
  parseSafetyCopyFileName,
  type SafetyCopy,
  type SafetyCopyReason,
} from "../domain/backup/safetyCopy";
import { countRecords, toDataset } from "../domain/records/records";
import { RefusalError } from "../domain/records/refusalError";
import type { Services } from "../interfaces/services";
import {
  ignoreFailure,
  removeFilesExcept,
  writeNewFile,
} from "./fileOperations";
import { readPhotos } from "./photoFiles";
import type { Workspace } from "./workspace";

const openCopyDirectory = (services: Services) =>
  services.files.openDirectory("document", "safety-copies");

/** Lists the safety copies, newest first. */
export async function listSafetyCopies(
  services: Services,
): Promise<SafetyCopy[]> {
  const fileNames = await openCopyDirectory(services).list();
  return fileNames
    .flatMap((fileName) => parseSafetyCopyFileName(fileName) ?? [])
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

export function readSafetyCopy(
  services: Services,
  copy: SafetyCopy,
): Promise<Uint8Array> {
  return openCopyDirectory(services).readBytes(getSafetyCopyFileName(copy));
}

export function deleteSafetyCopy(
  services: Services,
  copy: SafetyCopy,
): Promise<void> {
  return openCopyDirectory(services).remove(getSafetyCopyFileName(copy));
}

async function writeSafetyCopy(
  workspace: Workspace,
  reason: SafetyCopyReason,
): Promise<SafetyCopy> {
  const { services } = workspace;
  const { records } = workspace.state.getState();
  try {
    const [latestCopy] = await listSafetyCopies(services);
    const copy: SafetyCopy = {
      sequenceNumber: (latestCopy?.sequenceNumber ?? 0) + 1,
      createdAt: services.system.getNow(),
      reason,
      counts: countRecords(records),
    };
    const dataset = toDataset(records);
    const { photos } = await readPhotos(workspace.photos, dataset.students);
    const bytes = encodeBackup(dataset, photos, copy.createdAt);
    await writeNewFile(
      openCopyDirectory(services),
      getSafetyCopyFileName(copy),
      bytes,
    );
    return copy;
  } catch (cause) {
    throw new RefusalError("safetyCopyFailed", { cause });
  }
}

async function pruneSafetyCopies(services: Services): Promise<void> {
  const retainedCopies = listRetainedCopies(await listSafetyCopies(services));
  await removeFilesExcept(
    openCopyDirectory(services),
    retainedCopies.map(getSafetyCopyFileName),
  );
}

/** Runs `task` only once a full backup is on disk. The caller must hold `workspace.queue`. */
export async function runWithSafetyCopy(
  workspace: Workspace,
  reason: SafetyCopyReason,
  task: () => Promise<unknown>,
): Promise<void> {
  const copy = await writeSafetyCopy(workspace, reason);
  try {
    await task();
  } catch (error) {
    // The data is unchanged, and this copy would displace one that matters.
    await ignoreFailure(deleteSafetyCopy(workspace.services, copy));
    throw error;
  }
  await ignoreFailure(pruneSafetyCopies(workspace.services));
}
