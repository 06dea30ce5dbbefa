import * as z from "zod";

import type { Region } from "../locale/region";
import {
  normalizeNumericText,
  parseInteger,
  removeFormatCharacters,
} from "../locale/text";
import { parseAmount } from "../money/parseAmount";
import {
  createIssueParams,
  dateSchema,
  durationSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
} from "../records/schema";

export interface AmountContext {
  currency: string;
  region: Region;
}

const omitEmptyText = (text: string) => text || undefined;

function normalizePhone(text: string): string {
  return (
    normalizeNumericText(text)
      // The bracketed trunk prefix is not dialled after a country code.
      .replace(/^((?:\+|00)\d{1,3}) ?\(0\)/, "$1 ")
      .replace(/[()[\]./]/g, " ")
      .replace(/ +/g, " ")
      .trim()
  );
}

export const nameField = z.string().trim().pipe(nameSchema);
export const optionalNameField = nameField.transform(omitEmptyText);
export const noteField = z.string().trim().pipe(noteSchema);
export const optionalNoteField = noteField.transform(omitEmptyText);
export const optionalDateField = z
  .string()
  .transform(omitEmptyText)
  .pipe(dateSchema.optional());
export const studentIdField = z
  .string()
  .min(1, createIssueParams("studentRequired"));
export const durationField = z
  .string()
  .transform(parseInteger)
  .pipe(durationSchema);

export const phoneField = z
  .string()
  .transform(normalizePhone)
  .pipe(
    nameSchema.regex(
      /^$|^[+ -]*\d[\d+ -]*$/,
      createIssueParams("phoneInvalid"),
    ),
  )
  .transform(omitEmptyText);

export const emailField = z
  .string()
  .transform((text) => removeFormatCharacters(text).trim())
  .pipe(
    nameSchema.regex(
      /^$|^[^\s@,;<>]+@[^\s@,;<>]+$/,
      createIssueParams("emailInvalid"),
    ),
  )
  .transform(omitEmptyText);

/** Parses text to minor units; blank text gives undefined. */
export function createOptionalAmountField({ currency, region }: AmountContext) {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return undefined;
    const { amount, error } = parseAmount(text, currency, region);
    if (error) context.addIssue({ code: "custom", message: error });
    return amount;
  });
}

export function createPositiveAmountField(amountContext: AmountContext) {
  return createOptionalAmountField(amountContext)
    .transform((amount) => amount ?? 0)
    .pipe(positiveAmountSchema);
}
