import { expect } from "@playwright/test";

/** expo-sqlite's pool files start with this many bytes of metadata. */
const POOL_HEADER_LENGTH = 4096;

/** Closes the app and overwrites the SQLite header of each of its databases. */
export async function corruptDatabases({ page, serverUrl }) {
  await page.goto(`${serverUrl}/metadata.json`);
  // Retries until the closed page's worker has released the files.
  await expect(() =>
    page.evaluate(async (position) => {
      const pool = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle("expo-sqlite");
      for await (const file of pool.values()) {
        if ((await file.getFile()).size <= position) continue;
        const stream = await file.createWritable({ keepExistingData: true });
        await stream.write({ type: "write", position, data: "corrupt header" });
        await stream.close();
      }
    }, POOL_HEADER_LENGTH),
  ).toPass();
}
