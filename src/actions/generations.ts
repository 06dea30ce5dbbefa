import type { Database } from "../interfaces/database";
import type { FileDirectory } from "../interfaces/files";
import type { Services } from "../interfaces/services";
import { removeFilesExcept } from "./fileOperations";

// A generation is one database with its photo directory. Restoring over an
// unreadable database starts the next generation and leaves the previous one
// untouched. Each has a marker file named by its number; the highest is current.

const FIRST_GENERATION = 1;

const openMarkerDirectory = (services: Services) =>
  services.files.openDirectory("document", "generations");
const getDatabaseName = (generation: number) => `chalktally-${generation}.db`;

async function listGenerations(services: Services): Promise<number[]> {
  const markerNames = await openMarkerDirectory(services).list();
  return markerNames
    .map(Number)
    .filter(Number.isInteger)
    .sort((left, right) => right - left);
}

export async function getCurrentGeneration(
  services: Services,
): Promise<number> {
  const [generation = FIRST_GENERATION] = await listGenerations(services);
  return generation;
}

export async function listArchivedGenerations(
  services: Services,
): Promise<number[]> {
  return (await listGenerations(services)).slice(1);
}

export function openDatabase(
  services: Services,
  generation: number,
): Promise<Database> {
  return services.databases.open(getDatabaseName(generation));
}

export function openPhotoDirectory(
  services: Services,
  generation: number,
): FileDirectory {
  return services.files.openDirectory("document", `photos-${generation}`);
}

export function writeGenerationMarker(
  services: Services,
  generation: number,
): Promise<void> {
  const name = String(generation);
  return openMarkerDirectory(services).writeBytes(
    name,
    new TextEncoder().encode(name),
  );
}

export async function deleteArchivedGeneration(
  services: Services,
  generation: number,
): Promise<void> {
  await removeFilesExcept(openPhotoDirectory(services, generation), []);
  await services.databases.remove(getDatabaseName(generation));
  await openMarkerDirectory(services).remove(String(generation));
}
