import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ALL_DATES,
  getPeriodRange,
  PERIOD_UNITS,
  type PeriodUnit,
  shiftPeriod,
} from "../domain/dates/periods";
import { useToday } from "../provider/ClockProvider";
import { useLocale } from "../provider/LocaleProvider";
import { useDateLabels } from "./useDateLabels";
import { useSettings } from "./useRecords";

export type PeriodKind = PeriodUnit | "custom" | "all";
export type Period = ReturnType<typeof usePeriod>;

export const REPORT_PERIOD_KINDS = [...PERIOD_UNITS, "custom"] as const;

/** Holds a chosen period. It follows today's date until the user moves it. */
export function usePeriod(initialKind: PeriodKind) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatDateRange, formatWeek } = useDateLabels();
  const { weekStart } = useSettings();
  const today = useToday();
  const [kind, setKind] = useState(initialKind);
  const [selectedDate, setSelectedDate] = useState<string>();
  const [customRange, setCustomRange] = useState(() =>
    getPeriodRange("month", today, weekStart),
  );
  const date = selectedDate ?? today;

  const range = useMemo(() => {
    if (kind === "all") return ALL_DATES;
    return kind === "custom"
      ? customRange
      : getPeriodRange(kind, date, weekStart);
  }, [kind, customRange, date, weekStart]);

  function getLabel(): string {
    if (kind === "all") return t("period.all");
    if (kind === "month") return formatDate(date, "monthYear");
    return kind === "year" ? formatDate(date, "year") : formatDateRange(range);
  }

  const label = getLabel();
  return {
    kind,
    range,
    label,
    shortLabel: kind === "week" ? formatWeek(range) : label,
    isValid: range.start <= range.end,
    setKind,
    setCustomRange,
    shiftBy: (unit: PeriodUnit, periodCount: number) =>
      setSelectedDate(shiftPeriod(unit, date, periodCount)),
    resetToToday: () => setSelectedDate(undefined),
  };
}
