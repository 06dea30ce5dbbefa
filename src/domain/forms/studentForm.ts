import * as z from "zod";

import { createIssueParams, hasName, studentSchema } from "../records/schema";
import {
  type AmountContext,
  createOptionalAmountField,
  emailField,
  nameField,
  noteField,
  optionalNameField,
  optionalNoteField,
  phoneField,
} from "./fields";

export function createStudentFormSchema(amountContext: AmountContext) {
  return z
    .object({
      firstName: nameField,
      lastName: nameField,
      phone: phoneField,
      email: emailField,
      parentName: optionalNameField,
      parentPhone: phoneField,
      parentEmail: emailField,
      addressNotes: optionalNoteField,
      defaultRate: createOptionalAmountField(amountContext).transform(
        (amount) => amount ?? 0,
      ),
      rateUnit: studentSchema.shape.rateUnit,
      startDate: studentSchema.shape.startDate,
      notes: noteField,
      photo: z.custom<PhotoEdit>(),
    })
    .refine(hasName, {
      path: ["firstName"],
      // Reports a missing name together with the other fields' errors.
      when: () => true,
      ...createIssueParams("nameRequired"),
    });
}

/** A new photo stays in memory until Save, so a cancelled form leaves no file. */
export type PhotoEdit =
  | { action: "keep" }
  | { action: "remove" }
  | { action: "replace"; base64Jpeg: string };

export type StudentFormValues = z.input<
  ReturnType<typeof createStudentFormSchema>
>;
export type StudentFormOutput = z.output<
  ReturnType<typeof createStudentFormSchema>
>;
