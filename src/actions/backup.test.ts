import {
  buildBackup,
  buildInactiveStudent,
  buildStudent,
} from "../../test/builders";
import { checkBackup } from "../../test/fakes/backupStandIn";
import {
  createCacheFile,
  File,
  listFilePaths,
  moveContainer,
} from "../../test/fakes/expoFileSystem";
import { writeFaults } from "../../test/fakes/writeFaults";
import { PHOTO_BASE64 } from "../../test/fixtures";
import {
  createTestServices,
  getDataset,
  openSeededWorkspace,
  readSharedFile,
  readSnapshot,
  reopenWorkspace,
  shareBackup,
} from "../../test/workspaceSupport";
import { MAX_BACKUP_BYTES } from "../domain/backup/exportFile";
import { deliverBackup, prepareBackup } from "./backupExport";
import { importBackup, pickBackupFile } from "./backupImport";

const NOOR_PHOTO = { studentId: "noor", base64Jpeg: PHOTO_BASE64 };

describe("export", () => {
  test("names the file in local time", async () => {
    setTimeZone("America/Los_Angeles");
    const workspace = await openSeededWorkspace(
      {},
      createTestServices({ instant: "2027-04-01T03:30Z" }),
    );
    await shareBackup(workspace);
    expect(listFilePaths("cache/")).toEqual([
      "cache/exports/students-backup-20270331-2030.json",
    ]);
  });

  test("removes the previous export", async () => {
    const workspace = await openSeededWorkspace();
    await shareBackup(workspace);
    workspace.services.system.getNow.mockReturnValue(
      new Date("2027-03-11T08:05"),
    );
    await shareBackup(workspace);
    expect(listFilePaths("cache/")).toEqual([
      "cache/exports/students-backup-20270311-0805.json",
    ]);
  });

  test("shares nothing and leaves no file if the write fails halfway", async () => {
    const workspace = await openSeededWorkspace();
    writeFaults.failWhen((writeIndex) => writeIndex === 0);
    await expect(shareBackup(workspace)).rejects.toThrow("Injected failure");
    expect(workspace.services.sharing.shareFile).not.toHaveBeenCalled();
    expect(listFilePaths("cache/")).toEqual([]);
  });

  test("reports a missing photo file and still shares", async () => {
    const workspace = await openSeededWorkspace({ photos: [NOOR_PHOTO] });
    await workspace.photos.remove(getDataset(workspace).students[0].photoPath);
    expect(await shareBackup(workspace)).toMatchObject({
      missingPhotoOwners: [{ id: "noor" }],
    });
    expect(
      JSON.parse(readSharedFile(workspace.services)).students,
    ).toHaveLength(1);
  });

  test("records no export date if the directory picker is cancelled", async () => {
    const workspace = await openSeededWorkspace();
    workspace.services.sharing.saveToDirectory = async () => "cancelled";
    await deliverBackup(workspace, Buffer.from("{}"), "directory");
    expect(
      workspace.state.getState().preferences.lastExportDate,
    ).toBeUndefined();
  });

  describe("over the size limit", () => {
    const openOversizedWorkspace = () =>
      openSeededWorkspace({
        students: [buildStudent(), buildInactiveStudent()],
        photos: [
          NOOR_PHOTO,
          { studentId: "zoe", base64Jpeg: "A".repeat(MAX_BACKUP_BYTES) },
        ],
      });

    test("omits inactive students' photos if the user agrees", async () => {
      const workspace = await openOversizedWorkspace();
      await shareBackup(workspace, async () => true);
      expect(JSON.parse(readSharedFile(workspace.services)).photos).toEqual([
        NOOR_PHOTO,
      ]);
    });

    test("prepares no backup if the user declines", async () => {
      expect(
        await prepareBackup(await openOversizedWorkspace(), async () => false),
      ).toBeUndefined();
    });
  });
});

describe("picking", () => {
  function pickContent(content) {
    const services = createTestServices();
    services.documentPicker.pickDocument.mockResolvedValue(
      createCacheFile("picked.bin", content),
    );
    return pickBackupFile(services);
  }

  test("deletes the picker's copy after reading it", async () => {
    expect(Buffer.from(await pickContent("content")).toString()).toBe(
      "content",
    );
    expect(listFilePaths("cache/")).toEqual([]);
  });

  test("refuses a file over the limit without reading it", async () => {
    const readBytes = jest.spyOn(File.prototype, "bytes");
    await expect(
      pickContent(Buffer.alloc(MAX_BACKUP_BYTES + 1)),
    ).rejects.toThrow("importTooLarge");
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe("import", () => {
  async function importOverrides(overrides) {
    const workspace = await openSeededWorkspace({ photos: [NOOR_PHOTO] });
    await importBackup(
      workspace,
      (await checkBackup(JSON.stringify(buildBackup(overrides)))).backup,
    );
    return workspace;
  }

  test("drops a photoPath that has no entry in photos", async () => {
    const workspace = await importOverrides({
      students: [buildStudent({ photoPath: "../other.jpg" })],
    });
    expect(getDataset(workspace).students[0].photoPath).toBeUndefined();
  });

  test("leaves one photo file, whose name does not come from the backup", async () => {
    await importOverrides({
      students: [buildStudent({ id: "../x" })],
      photos: [{ ...NOOR_PHOTO, studentId: "../x" }],
    });
    expect(listFilePaths("document/photos")).toEqual([
      expect.stringMatching(/^document\/photos-1\/[0-9a-f-]{36}\.jpg$/),
    ]);
  });

  test("keeps photos readable after the document directory moves", async () => {
    await importOverrides({ photos: [NOOR_PHOTO] });
    moveContainer("file:///container-2/");
    expect(
      (await readSnapshot(await reopenWorkspace())).students[0].photo,
    ).toBe(PHOTO_BASE64);
  });
});
