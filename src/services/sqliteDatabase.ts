import { Mutex } from "async-mutex";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";

import { COLLECTION_NAMES } from "../domain/records/constants";
import type {
  CollectionName,
  Dataset,
  Settings,
  StoredRecord,
  ViewRange,
} from "../domain/records/types";
import type { Preferences } from "../domain/settings/preferences";
import {
  type Database,
  type DatabaseService,
  NewerSchemaError,
} from "../interfaces/database";

const SCHEMA_VERSION = 1;

// `id` holds the id's JSON text, which, unlike bound text, is not cut at a NUL.
const CREATE_SCHEMA = `
  CREATE TABLE records (id TEXT PRIMARY KEY, collection TEXT NOT NULL, json TEXT NOT NULL);
  CREATE TABLE singletons (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  PRAGMA user_version = ${SCHEMA_VERSION};`;

// "WHERE true" keeps the parser from reading ON CONFLICT as a join condition.
const UPSERT_RECORDS = `
  INSERT INTO records (id, collection, json)
  SELECT value -> 'id', ?, value FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET json = excluded.json`;

const DELETE_RECORDS =
  "DELETE FROM records WHERE id IN (SELECT value -> 'id' FROM json_each(?))";

const SELECT_RECORDS =
  "SELECT '[' || group_concat(json) || ']' AS json FROM records WHERE collection = ?";

const UPSERT_SINGLETON = `
  INSERT INTO singletons (name, json) VALUES (?, ?)
  ON CONFLICT (name) DO UPDATE SET json = excluded.json`;

const SELECT_SINGLETON = "SELECT json FROM singletons WHERE name = ?";

interface WriteBatch extends Partial<Record<CollectionName, StoredRecord[]>> {
  settings?: Settings;
  viewRange?: ViewRange;
  removals?: { id: string }[];
}

async function prepareSchema(connection: SQLiteDatabase): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION)
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  // A 64 MiB page cache lets a large import commit without spilling to disk.
  await connection.execAsync("PRAGMA cache_size = -65536");
  if (storedVersion === 0) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(CREATE_SCHEMA),
    );
  }
}

async function selectJson<T>(
  connection: SQLiteDatabase,
  query: string,
  name: string,
): Promise<T | undefined> {
  const row = await connection.getFirstAsync<{ json: string | null }>(query, [
    name,
  ]);
  return row?.json ? (JSON.parse(row.json) as T) : undefined;
}

async function readDataset(
  connection: SQLiteDatabase,
): Promise<Dataset | undefined> {
  const readCollection = async <Name extends CollectionName>(name: Name) =>
    (await selectJson<Dataset[Name]>(connection, SELECT_RECORDS, name)) ?? [];

  const settings = await selectJson<Settings>(
    connection,
    SELECT_SINGLETON,
    "settings",
  );
  const viewRange = await selectJson<ViewRange>(
    connection,
    SELECT_SINGLETON,
    "viewRange",
  );
  const students = await readCollection("students");
  if (!settings || !viewRange) {
    if (students.length === 0) return undefined;
    throw new Error(
      `Database has ${students.length} students but lacks settings or viewRange`,
    );
  }
  return {
    students,
    sessions: await readCollection("sessions"),
    payments: await readCollection("payments"),
    adjustments: await readCollection("adjustments"),
    settings,
    viewRange,
  };
}

async function writeBatch(
  connection: SQLiteDatabase,
  batch: WriteBatch,
): Promise<void> {
  if (batch.removals)
    await connection.runAsync(DELETE_RECORDS, [JSON.stringify(batch.removals)]);
  for (const name of COLLECTION_NAMES) {
    if (batch[name]?.length)
      await connection.runAsync(UPSERT_RECORDS, [
        name,
        JSON.stringify(batch[name]),
      ]);
  }
  for (const name of ["settings", "viewRange"] as const) {
    if (batch[name])
      await connection.runAsync(UPSERT_SINGLETON, [
        name,
        JSON.stringify(batch[name]),
      ]);
  }
}

function createDatabase(connection: SQLiteDatabase): Database {
  // A query joins whichever transaction is open, so every call goes through one queue.
  const queue = new Mutex();
  let stagedBatch: WriteBatch | undefined;

  function getStagedBatch(): WriteBatch {
    if (!stagedBatch)
      throw new Error(
        "save() and remove() must be called inside transaction()",
      );
    return stagedBatch;
  }

  const runTransaction = (task: () => Promise<void>) =>
    queue.runExclusive(() => connection.withTransactionAsync(task));

  return {
    load: () => queue.runExclusive(() => readDataset(connection)),

    save(...[collection, record]) {
      const batch = getStagedBatch();
      if (collection === "settings") batch.settings = record;
      else if (collection === "viewRange") batch.viewRange = record;
      else (batch[collection] ??= []).push(record);
    },

    remove(id) {
      (getStagedBatch().removals ??= []).push({ id });
    },

    async transaction(stageWrites) {
      const batch: WriteBatch = {};
      stagedBatch = batch;
      try {
        stageWrites();
      } finally {
        stagedBatch = undefined;
      }
      await runTransaction(() => writeBatch(connection, batch));
    },

    replaceAll: (exportFile) =>
      runTransaction(async () => {
        await connection.execAsync("DELETE FROM records");
        await writeBatch(connection, exportFile);
      }),

    loadPreferences: () =>
      queue.runExclusive(() =>
        selectJson<Preferences>(connection, SELECT_SINGLETON, "preferences"),
      ),

    savePreferences: (preferences) =>
      queue.runExclusive(async () => {
        await connection.runAsync(UPSERT_SINGLETON, [
          "preferences",
          JSON.stringify(preferences),
        ]);
      }),

    close: () => queue.runExclusive(() => connection.closeAsync()),
  };
}

export const sqliteDatabaseService: DatabaseService = {
  async open(name) {
    // On Android a shared handle closes when any of its wrappers is garbage-collected.
    const connection = await openDatabaseAsync(name, {
      useNewConnection: true,
    });
    try {
      await prepareSchema(connection);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return createDatabase(connection);
  },

  remove: (name) => deleteDatabaseAsync(name),
};
