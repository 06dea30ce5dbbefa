const LOCK_NAME = "chalktally-database";
const POOL_DIRECTORY = "expo-sqlite";
const POOL_FILE_COUNT = 6;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPTS = 200;

/** Resolves once this page holds the lock, which it keeps until it closes. */
function holdWebLock(onWait: () => void): Promise<void> {
  return new Promise((resolve) => {
    function holdForever() {
      resolve();
      return new Promise<never>(() => {});
    }
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdForever();
      onWait();
      return navigator.locks.request(LOCK_NAME, holdForever);
    });
  });
}

/** The previous page's worker can outlive its lock. On timeout the app reports the failed open itself. */
async function waitUntilWritable(file: FileSystemFileHandle): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      // Aborting the stream leaves the file unchanged.
      await (await file.createWritable()).abort();
      return;
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** In a browser, only one page at a time can hold expo-sqlite's files. */
export async function acquireStorageLock(onWait: () => void): Promise<void> {
  await holdWebLock(onWait);
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const files = (await Array.fromAsync(pool.values())).filter(
    (entry) => entry instanceof FileSystemFileHandle,
  );
  await Promise.all(files.map(waitUntilWritable));

  if (files.length === 0) return;

  // A reload during the first open leaves too few pool files, and expo-sqlite never adds more.
  for (
    let fileCount = files.length;
    fileCount < POOL_FILE_COUNT;
    fileCount += 1
  ) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
