import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Change } from "../domain/records/change";
import { createRecords, type Records } from "../domain/records/records";
import type { Dataset } from "../domain/records/types";
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from "../domain/settings/preferences";
import { createInitialDataset } from "../domain/settings/settings";
import type { Database } from "../interfaces/database";
import type { FileDirectory } from "../interfaces/files";
import type { Services } from "../interfaces/services";
import {
  getCurrentGeneration,
  openDatabase,
  openPhotoDirectory,
} from "./generations";

export interface WorkspaceState {
  /** Always equal to what the database holds. */
  records: Records;
  preferences: Preferences;
  /** The only change that can be undone. */
  lastChange?: Change;
}

/** An open database with its photos and its in-memory state. */
export interface Workspace {
  services: Services;
  database: Database;
  photos: FileDirectory;
  state: StoreApi<WorkspaceState>;
  /** Serializes operations, so that none is planned from stale records. */
  queue: Mutex;
}

async function loadOrInitializeDataset(
  services: Services,
  database: Database,
): Promise<Dataset> {
  const storedDataset = await database.load();
  if (storedDataset) return storedDataset;
  // Stored at once, so that a later change of region cannot change the currency.
  const dataset = createInitialDataset(services.system.getRegion());
  await database.replaceAll(dataset);
  return dataset;
}

export async function openWorkspace(services: Services): Promise<Workspace> {
  const generation = await getCurrentGeneration(services);
  const database = await openDatabase(services, generation);
  try {
    const preferences =
      (await database.loadPreferences()) ?? DEFAULT_PREFERENCES;
    const records = createRecords(
      await loadOrInitializeDataset(services, database),
    );
    return {
      services,
      database,
      photos: openPhotoDirectory(services, generation),
      state: createStore<WorkspaceState>(() => ({ records, preferences })),
      queue: new Mutex(),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
