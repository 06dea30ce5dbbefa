import { useState } from "react";

import { ALL_DATES, includesDate } from "../../src/domain/dates/periods";
import type { DatePickerProps } from "../../src/interfaces/datePicker";

/** Lays a transparent HTML date or time input over the field. */
export function BrowserDatePicker({
  mode,
  value,
  label,
  onChange,
  children,
}: DatePickerProps) {
  // Typing passes through incomplete values, such as the year 0020, which the app must not receive.
  const [incompleteValue, setIncompleteValue] = useState<string>();

  function handleChange(inputValue: string) {
    const isComplete =
      mode === "date" ? includesDate(ALL_DATES, inputValue) : inputValue !== "";
    setIncompleteValue(isComplete ? undefined : inputValue);
    if (isComplete) onChange(inputValue);
  }

  return (
    <div className="date-field">
      <div aria-hidden>{children}</div>
      <input
        className="date-overlay"
        type={mode}
        aria-label={label}
        max={mode === "date" ? ALL_DATES.end : undefined}
        value={incompleteValue ?? value}
        onChange={(event) => handleChange(event.target.value)}
        onBlur={() => setIncompleteValue(undefined)}
      />
    </div>
  );
}
