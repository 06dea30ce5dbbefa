import type {
  CollectionName,
  Dataset,
  Settings,
  StoredRecord,
  ViewRange,
} from "../domain/records/types";
import type { Preferences } from "../domain/settings/preferences";

export type SaveArguments =
  | [collection: CollectionName, record: StoredRecord]
  | [collection: "settings", record: Settings]
  | [collection: "viewRange", record: ViewRange];

export interface RecordStore {
  /** Resolves to undefined if nothing has ever been stored. */
  load(): Promise<Dataset | undefined>;
  /** Stages an insert or update. Valid only inside the callback of `transaction`. */
  save(...saveArguments: SaveArguments): void;
  /** Stages a removal from any collection. Valid only inside the callback of `transaction`. */
  remove(id: string): void;
  /** Commits the writes that `stageWrites` stages: all of them or none. */
  transaction(stageWrites: () => void): Promise<void>;
  /** Replaces all records with those of an export file: all of them or none. */
  replaceAll(exportFile: Dataset): Promise<void>;
}

export interface Database extends RecordStore {
  loadPreferences(): Promise<Preferences | undefined>;
  savePreferences(preferences: Preferences): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Rejects with NewerSchemaError, without writing, if a later release created the database. */
  open(name: string): Promise<Database>;
  remove(name: string): Promise<void>;
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
  }
}
