import { Directory, File, Paths } from "expo-file-system";

import type { FileDirectory, FileService } from "../interfaces/files";

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function wrapDirectory(directory: Directory): FileDirectory {
  const getFile = (name: string) => new File(directory, name);

  function getWritableFile(name: string): File {
    directory.create({ idempotent: true, intermediates: true });
    return getFile(name);
  }

  return {
    list: async () =>
      directory.exists ? directory.list().map((entry) => entry.name) : [],
    readBytes: (name) => getFile(name).bytes(),
    async readBase64(name) {
      const file = getFile(name);
      return file.exists ? file.base64() : undefined;
    },
    writeBytes: async (name, bytes) => getWritableFile(name).write(bytes),
    writeBase64: async (name, base64) =>
      getWritableFile(name).write(base64, { encoding: "base64" }),
    rename: async (name, newName) => getFile(name).rename(newName),
    remove: async (name) => deleteIfPresent(getFile(name)),
    getUri: (name) => getFile(name).uri,
  };
}

export const fileService: FileService = {
  openDirectory: (root, name) =>
    wrapDirectory(new Directory(Paths[root], name)),

  openTemporaryFile(uri) {
    const file = new File(uri);
    return {
      getSize: async () => file.size,
      readBytes: () => file.bytes(),
      async remove() {
        // A URI outside the cache would be the user's original, not a copy.
        if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(file);
      },
    };
  },
};
