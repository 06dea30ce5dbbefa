import { randomUUID } from "node:crypto";

import { deliverBackup, prepareBackup } from "../src/actions/backupExport";
import { storeBackup } from "../src/actions/backupImport";
import { openWorkspace } from "../src/actions/workspace";
import { toDataset } from "../src/domain/records/records";
import { fileService } from "../src/services/fileService";
import { sqliteDatabaseService } from "../src/services/sqliteDatabase";
import { buildDataset } from "./builders";
import { buildRegion } from "./domainSupport";
import { File } from "./fakes/expoFileSystem";
import { closeConnections } from "./fakes/expoSqlite";

/** The real SQLite and file services, with mocks for everything that shows system UI. */
export function createTestServices({
  instant = "2027-03-10T12:00:00",
  region = buildRegion("en-US"),
} = {}) {
  return {
    databases: sqliteDatabaseService,
    files: fileService,
    sharing: { shareFile: jest.fn() },
    documentPicker: { pickDocument: jest.fn() },
    messaging: {
      composeEmail: jest.fn(),
      composeSms: jest.fn(),
      openMailtoUrl: jest.fn(),
    },
    printer: { printHtml: jest.fn(), sharePdf: jest.fn() },
    images: {
      pickImage: jest.fn(),
      takePendingImage: jest.fn(),
      createSquareJpeg: jest.fn(),
    },
    system: {
      getNow: jest.fn(() => new Date(instant)),
      createId: randomUUID,
      getRegion: () => region,
      openSettings: jest.fn(),
      applyThemeMode: jest.fn(),
      moveAccessibilityFocus: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  };
}

/** Drops all connections, as a process exit would, and opens the stored data again. */
export function reopenWorkspace(services = createTestServices()) {
  closeConnections();
  return openWorkspace(services);
}

export async function openSeededWorkspace(
  { photos = [], ...overrides } = {},
  services = createTestServices(),
) {
  await storeBackup(await openWorkspace(services), {
    dataset: buildDataset(overrides),
    photos,
  });
  return reopenWorkspace(services);
}

export function getDataset(workspace) {
  const dataset = toDataset(workspace.state.getState().records);
  return {
    ...dataset,
    students: dataset.students.sort((left, right) =>
      left.id < right.id ? -1 : 1,
    ),
  };
}

/** Returns the records with each photo's file name replaced by its content. */
export async function readSnapshot(workspace) {
  const dataset = getDataset(workspace);
  const students = dataset.students.map(async ({ photoPath, ...student }) => ({
    ...student,
    photo:
      photoPath &&
      ((await workspace.photos.readBase64(photoPath)) ?? "missing"),
  }));
  return { ...dataset, students: await Promise.all(students) };
}

export async function shareBackup(workspace, confirmPhotoOmission) {
  const backup = await prepareBackup(workspace, confirmPhotoOmission);
  await deliverBackup(workspace, backup.bytes, "shareSheet");
  return backup;
}

export function readSharedFile(services) {
  return new File(services.sharing.shareFile.mock.lastCall[0]).readContent();
}

/** Silences the warnings that the app logs for expected failures. */
export function suppressWarnings() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, "warn").mockImplementation(() => {});
  });
  afterEach(() => spy.mockRestore());
}
