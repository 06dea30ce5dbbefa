import * as z from "zod";

import { isCurrencyCode } from "../money/currencies";
import {
  ADJUSTMENT_KINDS,
  MAX_DURATION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DATE,
  MIN_DURATION_MINUTES,
  PAYMENT_METHODS,
  RATE_UNITS,
  SESSION_STATUSES,
} from "./constants";
import { compareStrings } from "./datedIndex";
import type { ValidationCode } from "./validationCode";

/** Sets the issue message to `code`, which the interface translates. */
export function createIssueParams(code: ValidationCode) {
  return { error: code };
}

/** Treats `null` and `""` like an absent field. */
export function makeOptional<T extends z.ZodType>(schema: T) {
  return z
    .preprocess(
      (value) => (value === null || value === "" ? undefined : value),
      schema.optional(),
    )
    .optional();
}

/** Reads `null` or an absent field as `""`. */
function defaultToEmpty(schema: z.ZodString) {
  return schema.nullish().transform((text) => text ?? "");
}

export const nameSchema = z
  .string()
  .max(MAX_NAME_LENGTH, createIssueParams("nameTooLong"));
export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, createIssueParams("noteTooLong"));
export const dateSchema = z.iso
  .date(createIssueParams("dateInvalid"))
  .refine((date) => date >= MIN_DATE, createIssueParams("dateInvalid"));
export const timeSchema = z.iso.time({
  precision: -1,
  ...createIssueParams("timeInvalid"),
});
export const durationSchema = z
  .int(createIssueParams("durationOutOfRange"))
  .min(MIN_DURATION_MINUTES, createIssueParams("durationOutOfRange"))
  .max(MAX_DURATION_MINUTES, createIssueParams("durationOutOfRange"));

/** Also accepts a space in place of "T" and an offset without a colon. */
export const timestampSchema = z
  .string()
  .transform((text) =>
    text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      local: true,
      ...createIssueParams("timestampInvalid"),
    }),
  );

const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);

// The upper bound depends on the currency: see getMaxAmount.
const amountSchema = z
  .int(createIssueParams("amountNotInteger"))
  .min(0, createIssueParams("amountNegative"));
export const positiveAmountSchema = z
  .int(createIssueParams("amountNotInteger"))
  .min(1, createIssueParams("amountNotPositive"));

const pastRateSchema = z.object({
  amount: amountSchema,
  unit: z.enum(RATE_UNITS),
  lastDate: dateSchema,
});

export function hasName(student: { firstName: string; lastName: string }) {
  return `${student.firstName}${student.lastName}`.trim() !== "";
}

export const studentSchema = z
  .object({
    id: idSchema,
    firstName: defaultToEmpty(nameSchema),
    lastName: defaultToEmpty(nameSchema),
    phone: makeOptional(nameSchema),
    email: makeOptional(nameSchema),
    parentName: makeOptional(nameSchema),
    parentPhone: makeOptional(nameSchema),
    parentEmail: makeOptional(nameSchema),
    addressNotes: makeOptional(noteSchema),
    notes: defaultToEmpty(noteSchema),
    defaultRate: amountSchema,
    rateUnit: z.enum(RATE_UNITS),
    rateHistory: makeOptional(
      z
        .array(pastRateSchema)
        .transform((rates) =>
          rates.sort((left, right) =>
            compareStrings(left.lastDate, right.lastDate),
          ),
        ),
    ),
    startDate: dateSchema,
    status: z.enum(["active", "inactive"]),
    inactiveSince: makeOptional(dateSchema),
    photoPath: makeOptional(z.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasName, {
    path: ["firstName"],
    ...createIssueParams("nameRequired"),
  });

export const sessionSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  durationMin: durationSchema,
  status: z.enum(SESSION_STATUSES),
  rateOverride: makeOptional(amountSchema),
  rateOverrideUnit: makeOptional(z.enum(RATE_UNITS)),
  missedFee: makeOptional(amountSchema),
  note: defaultToEmpty(noteSchema),
  copiedFromId: makeOptional(idSchema),
});

export const paymentSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  date: dateSchema,
  amount: positiveAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  note: defaultToEmpty(noteSchema),
  sessionId: makeOptional(idSchema),
  createdAt: makeOptional(timestampSchema),
});

export const adjustmentSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  date: dateSchema,
  kind: z.enum(ADJUSTMENT_KINDS),
  amount: positiveAmountSchema,
  label: nameSchema.trim().min(1, createIssueParams("labelRequired")),
});

export const settingsSchema = z.object({
  currency: z
    .string()
    .refine(isCurrencyCode, createIssueParams("currencyUnknown")),
  weekStart: z.literal([0, 1]),
  defaultDurationMin: durationSchema,
  tutorName: makeOptional(nameSchema),
  paymentInstructions: makeOptional(noteSchema),
});

export const viewRangeSchema = z.object({
  startDate: makeOptional(dateSchema),
  endDate: makeOptional(dateSchema),
  weekdays: z.array(z.int().min(0).max(6)),
});
