import * as z from "zod";

import { isMissed } from "../billing/charges";
import { parseInteger } from "../locale/text";
import { RATE_UNITS } from "../records/constants";
import {
  createIssueParams,
  dateSchema,
  sessionSchema,
  timeSchema,
  viewRangeSchema,
} from "../records/schema";
import { CONFLICT_POLICIES, isValidWeekCount } from "../schedule/copyWeek";
import type { SessionInput } from "../schedule/sessionChanges";
import { findNearestVisibleDate } from "../schedule/viewRange";
import {
  type AmountContext,
  createOptionalAmountField,
  createPositiveAmountField,
  durationField,
  noteField,
  optionalDateField,
  studentIdField,
} from "./fields";

export function createSessionFormSchema(amountContext: AmountContext) {
  const feeField = createPositiveAmountField(amountContext);
  return z
    .object({
      studentId: studentIdField,
      date: dateSchema,
      startTime: timeSchema,
      durationMin: durationField,
      status: sessionSchema.shape.status,
      rateOverride: createOptionalAmountField(amountContext),
      rateOverrideUnit: z.enum(RATE_UNITS),
      hasMissedFee: z.boolean(),
      missedFee: z.string(),
      note: noteField,
    })
    .transform(({ hasMissedFee, ...values }, context): SessionInput => {
      // The fee input is validated only while the form shows it.
      const fee =
        hasMissedFee && isMissed(values.status)
          ? feeField.safeParse(values.missedFee)
          : undefined;
      for (const { message } of fee?.error?.issues ?? []) {
        context.addIssue({ code: "custom", path: ["missedFee"], message });
      }
      return {
        ...values,
        rateOverrideUnit:
          values.rateOverride === undefined
            ? undefined
            : values.rateOverrideUnit,
        missedFee: fee?.data,
      };
    });
}

export type SessionFormValues = z.input<
  ReturnType<typeof createSessionFormSchema>
>;

export const sessionNoteFormSchema = z.object({ note: noteField });

/** `details` needs an answer only if the week has rate overrides or notes. */
export function createCopyWeekFormSchema(hasDetails: boolean) {
  return z.object({
    weekCount: z
      .string()
      .transform(parseInteger)
      .refine(isValidWeekCount, createIssueParams("weekCountOutOfRange")),
    conflictPolicy: z.enum(CONFLICT_POLICIES),
    replacesMarked: z.boolean(),
    details: z
      .enum(["include", "omit", "unanswered"])
      .refine(
        (answer) => !hasDetails || answer !== "unanswered",
        createIssueParams("choiceRequired"),
      ),
  });
}

export const viewRangeFormSchema = z
  .object({
    startDate: optionalDateField,
    endDate: optionalDateField,
    weekdays: viewRangeSchema.shape.weekdays.min(
      1,
      createIssueParams("weekdayRequired"),
    ),
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    { path: ["endDate"], ...createIssueParams("dateOrder") },
  )
  .refine(
    (range) =>
      !range.startDate ||
      findNearestVisibleDate(range, range.startDate) !== undefined,
    {
      path: ["weekdays"],
      when: ({ issues }) => issues.length === 0,
      ...createIssueParams("noVisibleDate"),
    },
  );
