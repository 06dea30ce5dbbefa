import type { ReactNode } from "react";

import type { WeekStart } from "../domain/records/types";

export interface DatePickerProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm; empty if nothing is chosen. */
  value: string;
  /** Where the picker starts while `value` is empty. */
  defaultValue: string;
  label: string;
  /** `value` as the field displays it, for screen readers. */
  valueText: string;
  weekStart: WeekStart;
  uses24HourClock?: boolean;
  onChange: (value: string) => void;
  onError: (error: unknown) => void;
  /** The closed field. Pressing it opens the picker. */
  children: ReactNode;
}
