import { writeFaults } from "./writeFaults";

// An in-memory expo-file-system with the library's documented failure modes.

const DEFAULT_CONTAINER = "file:///container-1/";

let containerUri = DEFAULT_CONTAINER;
const fileContents = new Map();
const directoryPaths = new Set();

/** Entries are keyed relative to the container, so a URI from a previous container matches none. */
const toPath = (uri) =>
  uri.startsWith(containerUri) ? uri.slice(containerUri.length) : uri;
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf("/") + 1);

export function resetFileSystem() {
  containerUri = DEFAULT_CONTAINER;
  fileContents.clear();
  directoryPaths.clear();
}

export function moveContainer(uri) {
  containerUri = uri;
}

export function listFilePaths(prefix = "") {
  return [...fileContents.keys()]
    .filter((path) => path.startsWith(prefix))
    .sort();
}

/** Creates a file as another module would, and returns its URI. */
export function createCacheFile(name, content) {
  fileContents.set(`cache/${name}`, Buffer.from(content));
  return `${containerUri}cache/${name}`;
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(parent, name) {
    this.uri = name ? `${parent.uri}${name}/` : parent;
  }

  get exists() {
    return directoryPaths.has(toPath(this.uri));
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent)
      throw new Error(`${this.uri} already exists`);
    directoryPaths.add(toPath(this.uri));
  }

  createFile(name) {
    const file = new File(this, name);
    fileContents.set(toPath(file.uri), Buffer.alloc(0));
    return file;
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return listFilePaths(toPath(this.uri)).map(
      (path) => new File(this, path.split("/").at(-1)),
    );
  }

  delete() {
    for (const file of this.list()) file.delete();
    directoryPaths.delete(toPath(this.uri));
  }
}

export class File {
  constructor(parent, name) {
    this.uri = name ? parent.uri + name : parent;
  }

  get name() {
    return this.uri.split("/").at(-1);
  }

  get exists() {
    return fileContents.has(toPath(this.uri));
  }

  get size() {
    return this.exists ? this.readContent().length : 0;
  }

  readContent() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return fileContents.get(toPath(this.uri));
  }

  async bytes() {
    return new Uint8Array(this.readContent());
  }

  async base64() {
    return this.readContent().toString("base64");
  }

  /** Not atomic: a failed write leaves half of the content behind. */
  write(content, { encoding = "utf8" } = {}) {
    if (!new Directory(getParentUri(this.uri)).exists)
      throw new Error(`The directory of ${this.uri} does not exist`);
    const bytes = Buffer.from(content, encoding);
    fileContents.set(toPath(this.uri), bytes.subarray(0, bytes.length / 2));
    writeFaults.checkWrite(`write ${this.uri}`);
    fileContents.set(toPath(this.uri), bytes);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    writeFaults.checkWrite(`delete ${this.uri}`);
    fileContents.delete(toPath(this.uri));
  }

  moveSync(destination) {
    if (destination.exists)
      throw new Error(`${destination.uri} already exists`);
    writeFaults.checkWrite(`move ${this.uri}`);
    fileContents.set(toPath(destination.uri), this.readContent());
    fileContents.delete(toPath(this.uri));
    this.uri = destination.uri;
  }

  async move(destination) {
    this.moveSync(destination);
  }

  rename(newName) {
    this.moveSync(new File(getParentUri(this.uri) + newName));
  }
}

export const Paths = {
  get document() {
    return new Directory(`${containerUri}document/`);
  },
  get cache() {
    return new Directory(`${containerUri}cache/`);
  },
};
