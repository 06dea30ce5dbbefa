import type * as z from "zod";

import type { COLLECTION_NAMES } from "./constants";
import type {
  adjustmentSchema,
  paymentSchema,
  sessionSchema,
  settingsSchema,
  studentSchema,
  viewRangeSchema,
} from "./schema";

export type Student = z.output<typeof studentSchema>;
export type Session = z.output<typeof sessionSchema>;
export type Payment = z.output<typeof paymentSchema>;
/** An extra charge or a discount. */
export type Adjustment = z.output<typeof adjustmentSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type ViewRange = z.output<typeof viewRangeSchema>;

export type RateUnit = Student["rateUnit"];
export type SessionStatus = Session["status"];
export type PaymentMethod = Payment["method"];
export type WeekStart = Settings["weekStart"];

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type StoredRecord = Student | Session | Payment | Adjustment;

/** All records as plain arrays: the shape shared by the store and the backup file. */
export interface Dataset {
  students: Student[];
  sessions: Session[];
  payments: Payment[];
  adjustments: Adjustment[];
  settings: Settings;
  viewRange: ViewRange;
}

/** Locates a session, payment or adjustment in the by-student index. */
export interface RecordKey {
  id: string;
  studentId: string;
}
