import type { FileDescriptor } from "../interfaces/files";
import type { Services } from "../interfaces/services";
import { removeFilesExcept, writeNewFile } from "./fileOperations";

/** Writes `bytes` to the cache and opens the share sheet. */
export async function shareBytes(
  services: Services,
  bytes: Uint8Array,
  file: FileDescriptor,
): Promise<void> {
  const directory = services.files.openDirectory("cache", "exports");
  // The previous export is deleted only now, as its receiver may have read it after the sheet closed.
  await removeFilesExcept(directory, []);
  await writeNewFile(directory, file.name, bytes);
  await services.sharing.shareFile(directory.getUri(file.name), file);
}
