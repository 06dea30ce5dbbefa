import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Database } from "node-sqlite3-wasm";

import { writeFaults } from "./writeFaults";

// The part of expo-sqlite's API that the app uses, on real SQLite files.

let directory;
const connections = new Set();

export function getDatabasePath(name) {
  directory ??= mkdtempSync(path.join(tmpdir(), "chalktally-test-"));
  return path.join(directory, name);
}

export function closeConnections() {
  for (const connection of connections)
    if (connection.isOpen) connection.close();
  connections.clear();
}

export function resetDatabases() {
  closeConnections();
  if (directory) rmSync(directory, { recursive: true });
  directory = undefined;
}

export async function deleteDatabaseAsync(name) {
  rmSync(getDatabasePath(name));
}

export async function openDatabaseAsync(name) {
  const connection = new Database(getDatabasePath(name));
  connections.add(connection);
  return {
    async execAsync(sql) {
      if (!sql.startsWith("PRAGMA")) writeFaults.checkWrite(sql);
      connection.exec(sql);
    },
    async runAsync(sql, parameters) {
      writeFaults.checkWrite(sql);
      connection.run(sql, parameters);
    },
    getFirstAsync: async (sql, parameters) => connection.get(sql, parameters),
    async withTransactionAsync(task) {
      try {
        await this.execAsync("BEGIN");
        await task();
        await this.execAsync("COMMIT");
      } catch (error) {
        connection.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => connection.close(),
  };
}

export function setSchemaVersion(name, version) {
  const connection = new Database(getDatabasePath(name));
  connection.exec(`PRAGMA user_version = ${version}`);
  connection.close();
}
