import { useTranslation } from "react-i18next";

import type { DateRange } from "../../domain/dates/periods";
import { DateInput } from "./DateInput";
import { FieldRow } from "./FieldRow";

interface DateRangeInputProps {
  /** An end is empty only if `isOptional`. */
  value: DateRange;
  onChange: (range: DateRange) => void;
  isOptional?: boolean;
}

export function DateRangeInput({
  value: { start, end },
  onChange,
  isOptional,
}: DateRangeInputProps) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <DateInput
        label={t("field.from")}
        value={start}
        isOptional={isOptional}
        onChange={(date) => onChange({ start: date, end })}
      />
      <DateInput
        label={t("field.to")}
        value={end}
        isOptional={isOptional}
        errorCode={end !== "" && start > end ? "dateOrder" : undefined}
        onChange={(date) => onChange({ start, end: date })}
      />
    </FieldRow>
  );
}
