import { encodeBackup } from "../domain/backup/exportFile";
import type { ParsedBackup } from "../domain/backup/parseBackup";
import type { Services } from "../interfaces/services";
import { storeBackup } from "./backupImport";
import {
  getCurrentGeneration,
  openDatabase,
  openPhotoDirectory,
  writeGenerationMarker,
} from "./generations";
import { readPhotos } from "./photoFiles";

/** Restores `backup` without touching the current database, which becomes an archived generation. */
export async function restoreIntoNewGeneration(
  services: Services,
  backup: ParsedBackup,
): Promise<void> {
  const currentGeneration = await getCurrentGeneration(services);
  const nextGeneration = currentGeneration + 1;
  const database = await openDatabase(services, nextGeneration);
  try {
    await storeBackup(
      {
        services,
        database,
        photos: openPhotoDirectory(services, nextGeneration),
      },
      backup,
    );
  } finally {
    await database.close();
  }
  await writeGenerationMarker(services, currentGeneration);
  await writeGenerationMarker(services, nextGeneration);
}

/** Encodes an archived generation as a backup. Rejects while its database is still unreadable. */
export async function readArchivedGeneration(
  services: Services,
  generation: number,
): Promise<Uint8Array> {
  const database = await openDatabase(services, generation);
  try {
    const dataset = await database.load();
    if (!dataset) throw new Error(`Generation ${generation} holds no dataset`);
    const { photos } = await readPhotos(
      openPhotoDirectory(services, generation),
      dataset.students,
    );
    return encodeBackup(dataset, photos, services.system.getNow());
  } finally {
    await database.close();
  }
}
