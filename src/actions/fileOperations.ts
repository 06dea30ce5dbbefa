import type { FileDirectory } from "../interfaces/files";

/** Awaits cleanup or bookkeeping whose failure must not change the outcome of the action around it. */
export async function ignoreFailure(task: Promise<unknown>): Promise<void> {
  try {
    await task;
  } catch (error) {
    console.warn("Non-essential operation failed:", error);
  }
}

export async function removeFilesExcept(
  directory: FileDirectory,
  retainedNames: readonly string[],
): Promise<void> {
  const retained = new Set(retainedNames);
  for (const name of await directory.list()) {
    if (!retained.has(name)) await directory.remove(name);
  }
}

/** Writes under a temporary name first, so that a file called `name` is always complete. */
export async function writeNewFile(
  directory: FileDirectory,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const partialName = `${name}.partial`;
  try {
    await directory.writeBytes(partialName, bytes);
    await directory.rename(partialName, name);
  } catch (error) {
    await ignoreFailure(directory.remove(partialName));
    throw error;
  }
}
