import { readFileSync, writeFileSync } from "node:fs";

import { buildDataset, buildStudent } from "../../test/builders";
import { buildRegion } from "../../test/domainSupport";
import { checkBackup } from "../../test/fakes/backupStandIn";
import {
  closeConnections,
  getDatabasePath,
  setSchemaVersion,
} from "../../test/fakes/expoSqlite";
import { writeFaults } from "../../test/fakes/writeFaults";
import { PHOTO_BASE64 } from "../../test/fixtures";
import {
  createTestServices,
  getDataset,
  openSeededWorkspace,
  reopenWorkspace,
} from "../../test/workspaceSupport";
import { NewerSchemaError } from "../interfaces/database";
import {
  deleteArchivedGeneration,
  listArchivedGenerations,
} from "./generations";
import { readArchivedGeneration, restoreIntoNewGeneration } from "./recovery";

const DATABASE_NAME = "chalktally-1.db";

describe("first launch", () => {
  const openInRegion = async (overrides) =>
    getDataset(
      await reopenWorkspace(
        createTestServices({ region: buildRegion("en-US", overrides) }),
      ),
    );

  test("takes its settings from the region", async () => {
    expect(
      (await openInRegion({ currency: "JPY", weekStart: 0 })).settings,
    ).toEqual({ currency: "JPY", weekStart: 0, defaultDurationMin: 60 });
  });

  test("uses USD if the region has no currency", async () => {
    expect((await openInRegion({})).settings.currency).toBe("USD");
  });

  test("fixes the currency against later changes of region", async () => {
    await openInRegion({ currency: "JPY" });
    expect((await openInRegion({ currency: "EUR" })).settings.currency).toBe(
      "JPY",
    );
  });
});

test("a corrupt database fails to open and is not modified", async () => {
  const content = "not a database".repeat(100);
  writeFileSync(getDatabasePath(DATABASE_NAME), content);
  await expect(reopenWorkspace()).rejects.toThrow("not a database");
  expect(readFileSync(getDatabasePath(DATABASE_NAME), "utf8")).toBe(content);
});

describe("with a database from a newer release", () => {
  const services = createTestServices();
  const photos = [{ studentId: "noor", base64Jpeg: PHOTO_BASE64 }];
  const backup = {
    dataset: buildDataset({ students: [buildStudent({ id: "restored" })] }),
    photos: [],
  };

  beforeEach(async () => {
    await openSeededWorkspace({ photos });
    closeConnections();
    setSchemaVersion(DATABASE_NAME, 2);
  });

  test("opening rejects with NewerSchemaError", async () => {
    await expect(reopenWorkspace()).rejects.toBeInstanceOf(NewerSchemaError);
  });

  test("a restored backup opens", async () => {
    await restoreIntoNewGeneration(services, backup);
    expect(getDataset(await reopenWorkspace())).toEqual(backup.dataset);
  });

  test("a restore leaves the old file byte for byte", async () => {
    const expected = readFileSync(getDatabasePath(DATABASE_NAME));
    await restoreIntoNewGeneration(services, backup);
    expect(readFileSync(getDatabasePath(DATABASE_NAME)).equals(expected)).toBe(
      true,
    );
  });

  test("a failed restore keeps the old database current", async () => {
    writeFaults.failWhen((_index, description) =>
      description.includes("INSERT INTO records"),
    );
    await expect(restoreIntoNewGeneration(services, backup)).rejects.toThrow();
    await expect(reopenWorkspace()).rejects.toBeInstanceOf(NewerSchemaError);
  });

  test("the archived database and photos can be read once the schema is supported", async () => {
    await restoreIntoNewGeneration(services, backup);
    setSchemaVersion(DATABASE_NAME, 1);
    const archived = await checkBackup(
      await readArchivedGeneration(services, 1),
    );
    expect(archived.backup).toMatchObject({
      dataset: { students: [{ id: "noor" }] },
      photos,
    });
  });

  test("deleting the archived database keeps the restored one current", async () => {
    await restoreIntoNewGeneration(services, backup);
    await deleteArchivedGeneration(services, 1);
    expect(await listArchivedGenerations(services)).toEqual([]);
    expect(getDataset(await reopenWorkspace())).toEqual(backup.dataset);
  });
});
