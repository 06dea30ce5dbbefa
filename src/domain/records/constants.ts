export const MAX_ACTIVE_STUDENTS = 3;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_AMOUNT_MAJOR_UNITS = 1_000_000;
export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 480;
export const MIN_DATE = "1900-01-01";
export const MAX_DATE = "9999-12-31";

export const RATE_UNITS = ["session", "hour"] as const;
export const SESSION_STATUSES = [
  "scheduled",
  "attended",
  "absent",
  "cancelled",
] as const;
export const PAYMENT_METHODS = ["cash", "transfer", "card", "other"] as const;
export const ADJUSTMENT_KINDS = ["charge", "discount"] as const;
export const COLLECTION_NAMES = [
  "students",
  "sessions",
  "payments",
  "adjustments",
] as const;

/** Weekday 0 is Sunday for both week starts. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
