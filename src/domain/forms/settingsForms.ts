import * as z from "zod";

import { durationField, optionalNameField, optionalNoteField } from "./fields";

export const sessionLengthFormSchema = z.object({
  defaultDurationMin: durationField,
});

export const statementDetailsFormSchema = z.object({
  tutorName: optionalNameField,
  paymentInstructions: optionalNoteField,
});
