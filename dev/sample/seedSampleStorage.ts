import {
  getCurrentGeneration,
  openDatabase,
} from "../../src/actions/generations";
import { toLocalDateTime } from "../../src/domain/dates/localDate";
import type { Services } from "../../src/interfaces/services";
import { createSampleDataset } from "./sampleDataset";

const SEED_DATE_KEY = "sample-seed-date";

/** Rewrites the sample practice once a day, so that it stays dated around today. */
export async function seedSampleStorage(services: Services): Promise<void> {
  const now = toLocalDateTime(services.system.getNow());
  if (localStorage.getItem(SEED_DATE_KEY) === now.date) return;

  const database = await openDatabase(
    services,
    await getCurrentGeneration(services),
  );
  await database.replaceAll(createSampleDataset(now));
  await database.close();
  localStorage.setItem(SEED_DATE_KEY, now.date);
}
