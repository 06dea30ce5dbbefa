import { resetFileSystem } from "./fakes/expoFileSystem";
import { resetDatabases } from "./fakes/expoSqlite";
import { writeFaults } from "./fakes/writeFaults";

export function resetStorage() {
  writeFaults.reset();
  resetDatabases();
  resetFileSystem();
}
