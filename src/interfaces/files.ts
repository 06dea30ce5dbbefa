export type FileRoot = "document" | "cache";

/** A flat directory. Writes create it, and are not atomic. */
export interface FileDirectory {
  list(): Promise<string[]>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Resolves to undefined if the file does not exist. */
  readBase64(name: string): Promise<string | undefined>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  writeBase64(name: string, base64: string): Promise<void>;
  rename(name: string, newName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(name: string): Promise<void>;
  /** The result must not be stored: iOS moves the app's container on update. */
  getUri(name: string): string;
}

/** A file that a picker or the image manipulator put in the cache. */
export interface TemporaryFile {
  getSize(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
  remove(): Promise<void>;
}

export interface FileService {
  openDirectory(root: FileRoot, name: string): FileDirectory;
  openTemporaryFile(uri: string): TemporaryFile;
}

export interface FileDescriptor {
  name: string;
  mimeType: string;
}

export interface SharingService {
  /** Resolves the same way whether the user shared or cancelled. */
  shareFile(uri: string, file: FileDescriptor): Promise<void>;
  /** Present only where the share sheet may offer no way to save to the device. */
  saveToDirectory?(
    bytes: Uint8Array,
    file: FileDescriptor,
  ): Promise<"saved" | "cancelled">;
}

export interface DocumentPickerService {
  /** Resolves to the URI of a temporary copy, or undefined if the user cancelled. */
  pickDocument(): Promise<string | undefined>;
}
