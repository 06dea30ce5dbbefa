import * as z from "zod";

import { adjustmentSchema, dateSchema, paymentSchema } from "../records/schema";
import {
  type AmountContext,
  createPositiveAmountField,
  noteField,
  studentIdField,
} from "./fields";

export function createPaymentFormSchema(amountContext: AmountContext) {
  return z.object({
    studentId: studentIdField,
    date: dateSchema,
    amount: createPositiveAmountField(amountContext),
    method: paymentSchema.shape.method,
    note: noteField,
  });
}

export function createAdjustmentFormSchema(amountContext: AmountContext) {
  return adjustmentSchema
    .omit({ id: true })
    .extend({ amount: createPositiveAmountField(amountContext) });
}
