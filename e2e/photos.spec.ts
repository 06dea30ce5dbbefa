import { PHOTO_BASE64 } from "../test/fixtures";
import { expect, test } from "./support/fixtures";

async function createPng(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement("canvas"), size).toDataURL(),
    { width, height },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

const PNG_FILE = { name: "photo.png", mimeType: "image/png" };

for (const [width, height, expectedSize] of [
  [1600, 1200, 800],
  [300, 451, 300],
]) {
  test(`a ${width} × ${height} image is stored as a ${expectedSize} px square JPEG`, async ({
    app,
    page,
  }) => {
    await app.tapButton("Add student");
    await app.chooseFile(
      "Library",
      await createPng(page, width, height),
      PNG_FILE,
    );
    await expect(app.getButton("Remove photo")).toBeVisible();
    await app.submitForm({ "First name": "Noor" });
    await expect(app.getButton("Edit")).toBeVisible();
    await page.reload();

    const image = page.getByTestId("student-photo").locator("img");
    await expect(image).toHaveJSProperty("naturalWidth", expectedSize);
    await expect(image).toHaveJSProperty("naturalHeight", expectedSize);
    expect((await app.exportRecords()).photos[0].base64Jpeg).toMatch(/^\/9j\//);
  });
}

test("an unreadable image gives a message", async ({ app }) => {
  await app.tapButton("Add student");
  await app.chooseFile("Library", "not an image", PNG_FILE);
  await expect(app.dialog).toContainText("This image cannot be read");
});

test("a photo can be removed", async ({ app, page }) => {
  await app.seedRecords({
    photos: [{ studentId: "noor", base64Jpeg: PHOTO_BASE64 }],
  });
  await expect(page.getByTestId("student-photo")).toBeVisible();
  for (const name of [/^Noor/, "Edit", "Remove photo", "Save"])
    await app.tapButton(name);
  await expect(app.getButton("Edit")).toBeVisible();
  await app.tapButton("Back");
  expect((await app.exportRecords()).photos).toEqual([]);
});
