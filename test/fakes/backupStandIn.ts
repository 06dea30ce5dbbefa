import { randomUUID } from "node:crypto";

import { InvalidBackupError } from "../../src/domain/backup/invalidBackupError";
import { parseBackup } from "../../src/domain/backup/parseBackup";
import { RefusalError } from "../../src/domain/records/refusalError";

/** Takes a file's text or bytes in place of the picker, and returns the backup or a refusal. */
export async function checkBackup(content) {
  try {
    return {
      backup: await parseBackup(Buffer.from(content), { createId: randomUUID }),
    };
  } catch (error) {
    if (error instanceof InvalidBackupError)
      return { refusal: "invalid", problem: error.problem };
    if (error instanceof RefusalError) return { refusal: error.code };
    throw error;
  }
}
