const DATE_STYLES = {
  /** Jan 8, 2027 */
  date: { day: "numeric", month: "short", year: "numeric" },
  /** Jan 8 */
  dayMonth: { day: "numeric", month: "short" },
  /** Fri, Jan 8 */
  shortDay: { weekday: "short", day: "numeric", month: "short" },
  /** Fri, Jan 8, 2027 */
  shortDayYear: {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
  },
  /** Friday, January 8 */
  longDay: { weekday: "long", day: "numeric", month: "long" },
  monthYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
  shortWeekday: { weekday: "short" },
  longWeekday: { weekday: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  hour: { hour: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = { ...DATE_STYLES, ...TIME_STYLES };

const MAX_CACHED_TEXTS = 500;

export interface DateFormatter {
  formatDate: (date: string, style?: keyof typeof DATE_STYLES) => string;
  formatTime: (time: string, style?: keyof typeof TIME_STYLES) => string;
}

function getHourCycle(uses24HourClock: boolean | undefined) {
  if (uses24HourClock === undefined) return undefined;
  return uses24HourClock ? "h23" : "h12";
}

/**
 * Formats wall-clock strings. They are read and printed as UTC, so cached
 * Intl formatters stay correct when the phone changes time zone.
 */
export function createDateFormatter(
  languageTag: string,
  uses24HourClock?: boolean,
): DateFormatter {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function formatDateTime(
    date: string,
    time: string,
    style: keyof typeof STYLES,
  ): string {
    let formatter = formatters.get(style);
    if (!formatter) {
      formatter = new Intl.DateTimeFormat(languageTag, {
        ...STYLES[style],
        calendar: "gregory",
        hourCycle: getHourCycle(uses24HourClock),
        timeZone: "UTC",
      });
      formatters.set(style, formatter);
    }
    return formatter.format(new Date(`${date}T${time}:00Z`));
  }

  // Each Intl call crosses into Java on Android, and a list repeats the same few values.
  const textCache = new Map<string, string>();

  function formatCached(
    date: string,
    time: string,
    style: keyof typeof STYLES,
  ): string {
    const key = date + time + style;
    const text = textCache.get(key) ?? formatDateTime(date, time, style);
    if (textCache.size >= MAX_CACHED_TEXTS) textCache.clear();
    textCache.set(key, text);
    return text;
  }

  return {
    formatDate: (date, style = "date") => formatCached(date, "12:00", style),
    formatTime: (time, style = "time") =>
      formatCached("2000-01-01", time, style),
  };
}
