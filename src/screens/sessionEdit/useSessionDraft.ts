import { type UseFormReturn, useWatch } from "react-hook-form";

import { getSessionCharge, getSessionRate } from "../../domain/billing/charges";
import type { SessionFormValues } from "../../domain/forms/scheduleForms";
import { parseInteger } from "../../domain/locale/text";
import { parseAmount } from "../../domain/money/parseAmount";
import type { Records } from "../../domain/records/records";
import type { SessionInput } from "../../domain/schedule/sessionChanges";
import { useMoney } from "../../provider/WorkspaceProvider";

export interface SessionFormProps {
  form: UseFormReturn<SessionFormValues, unknown, SessionInput>;
  records: Records;
}

/** Derives the slot and price from the form as typed. `rate` and `charge` are absent while their inputs are invalid. */
export function useSessionDraft({ form, records }: SessionFormProps) {
  const { currency, region } = useMoney();
  const [
    studentId,
    date,
    startTime,
    durationText,
    overrideText,
    rateOverrideUnit,
  ] = useWatch({
    control: form.control,
    name: [
      "studentId",
      "date",
      "startTime",
      "durationMin",
      "rateOverride",
      "rateOverrideUnit",
    ],
  });

  const student = records.students.get(studentId);
  const slot = { date, startTime, durationMin: parseInteger(durationText) };
  const hasOverride = overrideText.trim() !== "";
  const override = hasOverride
    ? parseAmount(overrideText, currency, region)
    : undefined;
  if (!student || override?.error || Number.isNaN(slot.durationMin))
    return { slot, hasOverride };

  const session = { ...slot, rateOverride: override?.amount, rateOverrideUnit };
  return {
    slot,
    hasOverride,
    rate: getSessionRate(session, student),
    charge: getSessionCharge(session, student),
  };
}
