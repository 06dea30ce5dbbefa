import { readFileSync } from "node:fs";
import path from "node:path";

/** A backup that holds only the required fields of format version 1. */
export const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, "fixtures/backup-version-1.json"),
  "utf8",
);

/** A 96 × 96 JPEG. */
export const PHOTO_BASE64 = JSON.parse(VERSION_1_BACKUP).photos[0].base64Jpeg;
