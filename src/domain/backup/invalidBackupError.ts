export type BackupProblem =
  | { kind: "empty" | "encoding" | "syntax" | "notBackup" }
  | { kind: "version"; version: string }
  /** `code` is a ValidationCode; `path` is such as `sessions[3].date`. */
  | { kind: "field"; path: string; code: string };

export class InvalidBackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Invalid backup file: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
