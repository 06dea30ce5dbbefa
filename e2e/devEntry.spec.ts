import { expect, test } from "./support/fixtures";

test("a second tab waits for the first and then opens the same records", async ({
  app,
  context,
  createApp,
  serverUrl,
}) => {
  await app.seedRecords();
  const secondApp = createApp(await context.newPage());
  await secondApp.page.goto(serverUrl);
  await expect(secondApp.page.getByText("open in another tab")).toBeVisible();
  await app.page.close();
  await expect(secondApp.getButton(/^Noor/)).toBeVisible();
});

test("a file pool left incomplete by an interrupted first open is repaired", async ({
  createApp,
  page,
  serverUrl,
}) => {
  await page.goto(`${serverUrl}/metadata.json`);
  await page.evaluate(async () => {
    const pool = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("only-file", { create: true });
  });
  const app = createApp(page);
  await app.open();
  await expect(app.getText("No students yet")).toBeVisible();
});

test("the sample practice is kept apart from the user's records", async ({
  app,
}) => {
  await app.open({ path: "/?sample" });
  await expect(app.getText("3 / 3")).toBeVisible();
  await app.open();
  await expect(app.getText("0 / 3")).toBeVisible();
});
