import { fromByteArray, toByteArray } from "base64-js";
import { createStore, del, entries, set } from "idb-keyval";

import type {
  FileDirectory,
  FileService,
  TemporaryFile,
} from "../../src/interfaces/files";

const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function openTemporaryFile(blobUrl: string): TemporaryFile {
  const fetchBlob = async () => (await fetch(blobUrl)).blob();
  return {
    getSize: async () => (await fetchBlob()).size,
    readBytes: async () => readBlob(await fetchBlob()),
    remove: async () => URL.revokeObjectURL(blobUrl),
  };
}

/** Stores files as Blobs in IndexedDB, keyed by path. */
export async function createBrowserFiles(
  databaseName: string,
): Promise<FileService> {
  const store = createStore(databaseName, "files");
  // A stored Blob is only a handle, so holding all of them is cheap and keeps getUri synchronous.
  const blobs = new Map(await entries<string, Blob>(store));
  const blobUrls = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`File "${path}" does not exist`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobs.set(path, blob);
  }

  async function removeFile(path: string): Promise<void> {
    await del(path, store);
    URL.revokeObjectURL(blobUrls.get(path) ?? "");
    blobUrls.delete(path);
    blobs.delete(path);
  }

  function getBlobUrl(path: string): string {
    const url =
      blobUrls.get(path) ?? URL.createObjectURL(blobs.get(path) ?? new Blob());
    blobUrls.set(path, url);
    return url;
  }

  function openDirectory(root: string, directoryName: string): FileDirectory {
    const prefix = `${root}/${directoryName}/`;
    const readBytes = async (name: string) => readBlob(getBlob(prefix + name));
    const writeBytes = (name: string, bytes: Uint8Array) =>
      writeBlob(prefix + name, new Blob([bytes as Uint8Array<ArrayBuffer>]));
    return {
      list: async () =>
        Array.from(blobs.keys())
          .filter((path) => path.startsWith(prefix))
          .map((path) => path.slice(prefix.length)),
      readBytes,
      readBase64: async (name) =>
        blobs.has(prefix + name)
          ? fromByteArray(await readBytes(name))
          : undefined,
      writeBytes,
      writeBase64: (name, base64) => writeBytes(name, toByteArray(base64)),
      async rename(name, newName) {
        await writeBlob(prefix + newName, getBlob(prefix + name));
        await removeFile(prefix + name);
      },
      remove: (name) => removeFile(prefix + name),
      getUri: (name) => getBlobUrl(prefix + name),
    };
  }

  return { openDirectory, openTemporaryFile };
}
