import { useTranslation } from "react-i18next";

import { toLocalDateTime } from "../domain/dates/localDate";
import type { DateRange } from "../domain/dates/periods";
import { useToday } from "../provider/ClockProvider";
import { useLocale } from "../provider/LocaleProvider";

/** Date formats that combine several parts or depend on today's date. */
export function useDateLabels() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const today = useToday();
  const isSameYear = (left: string, right: string) =>
    left.slice(0, 4) === right.slice(0, 4);

  function formatDay(date: string): string {
    if (date === today) return t("period.today");
    return formatDate(
      date,
      isSameYear(date, today) ? "shortDay" : "shortDayYear",
    );
  }

  function formatDateRange({ start, end }: DateRange): string {
    return `${formatDate(start, isSameYear(start, end) ? "dayMonth" : "date")} – ${formatDate(end)}`;
  }

  return {
    formatDay,
    formatLongDay: (date: string) =>
      formatDate(date, isSameYear(date, today) ? "longDay" : "shortDayYear"),
    formatStart: (session: { date: string; startTime: string }) =>
      `${formatDay(session.date)}, ${formatTime(session.startTime)}`,
    formatDateRange,
    /** Like formatDateRange, but without the year if the week touches the current one. */
    formatWeek: (week: DateRange) =>
      isSameYear(week.start, today) || isSameYear(week.end, today)
        ? `${formatDate(week.start, "dayMonth")} – ${formatDate(week.end, "dayMonth")}`
        : formatDateRange(week),
    formatInstant(instant: Date): string {
      const { date, time } = toLocalDateTime(instant);
      return `${formatDate(date)}, ${formatTime(time)}`;
    },
  };
}
