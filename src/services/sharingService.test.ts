import { shareAsync } from "expo-sharing";

import { createCodedError } from "../../test/fakes/codedError";
import {
  Directory,
  File,
  listFilePaths,
} from "../../test/fakes/expoFileSystem";
import { writeFaults } from "../../test/fakes/writeFaults";
import { describeOnPlatform } from "../../test/platforms";
import { sharingService } from "./sharingService";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = { name: "backup.json", mimeType: "application/json" };

test("opens the share sheet with a MIME type", async () => {
  await sharingService.shareFile("file:///backup.json", FILE);
  expect(shareAsync).toHaveBeenCalledWith("file:///backup.json", {
    mimeType: FILE.mimeType,
    dialogTitle: FILE.name,
  });
});

test("rejects if the system refuses to open the sheet", async () => {
  shareAsync.mockRejectedValueOnce(createCodedError("ERR_SHARING_IN_PROGRESS"));
  await expect(
    sharingService.shareFile("file:///backup.json", FILE),
  ).rejects.toThrow("ERR_SHARING_IN_PROGRESS");
});

describeOnPlatform("ios", () => {
  test("offers no directory picker", () => {
    expect(sharingService.saveToDirectory).toBeUndefined();
  });
});

describeOnPlatform("android", () => {
  const downloads = new Directory("content://downloads/");
  const saveFile = () =>
    sharingService.saveToDirectory(Buffer.from("content"), FILE);

  beforeEach(() => {
    downloads.create();
    Directory.pickDirectoryAsync.mockResolvedValue(downloads);
  });

  test("saves into the picked directory", async () => {
    expect(await saveFile()).toBe("saved");
    expect(new File(downloads, FILE.name).readContent().toString()).toBe(
      "content",
    );
  });

  test("reports a cancelled directory picker", async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(
      createCodedError("ERR_PICKER_CANCELLED"),
    );
    expect(await saveFile()).toBe("cancelled");
  });

  test("leaves no partial file if the write fails", async () => {
    writeFaults.failWhen((writeIndex) => writeIndex === 0);
    await expect(saveFile()).rejects.toThrow("Injected failure");
    expect(listFilePaths()).toEqual([]);
  });
});
