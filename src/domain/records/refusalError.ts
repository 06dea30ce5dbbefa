type RefusalCode =
  | "studentLimit"
  | "recordNotFound"
  | "nothingDue"
  | "undoExpired"
  | "safetyCopyFailed"
  | "importTooLarge"
  | "exportTooLarge";

/** Thrown when a rule forbids an intent. Stored data is unchanged. */
export class RefusalError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, options?: ErrorOptions) {
    super(`Operation refused with code "${code}"`, options);
    this.code = code;
  }
}
