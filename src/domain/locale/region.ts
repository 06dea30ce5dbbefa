import type { WeekStart } from "../records/types";

/** The phone's regional settings. Optional fields are absent where the phone reports none. */
export interface Region {
  languageTag: string;
  /** ISO 639 codes in order of preference. */
  languageCodes: string[];
  regionCode?: string;
  decimalSeparator: string;
  groupingSeparator: string;
  currency?: string;
  weekStart: WeekStart;
  uses24HourClock?: boolean;
}
