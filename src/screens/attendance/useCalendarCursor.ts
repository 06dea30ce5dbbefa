import { useMemo, useState } from "react";

import {
  getPeriodRange,
  listWeekDates,
  shiftPeriod,
} from "../../domain/dates/periods";
import type { ViewRange, WeekStart } from "../../domain/records/types";
import {
  type Direction,
  findAdjacentVisibleDate,
  findNearestVisibleDate,
  isDateVisible,
} from "../../domain/schedule/viewRange";
import { useToday } from "../../provider/ClockProvider";

export type CalendarMode = "week" | "day";
export type CalendarCursor = ReturnType<typeof useCalendarCursor>;

/** Holds the day and week on show, always within `viewRange`. It follows today until the user moves it. */
export function useCalendarCursor(viewRange: ViewRange, weekStart: WeekStart) {
  const today = useToday();
  const [selectedDate, selectDate] = useState<string>();

  return useMemo(() => {
    const date =
      findNearestVisibleDate(viewRange, selectedDate ?? today) ?? today;
    const week = getPeriodRange("week", date, weekStart);

    function findStepTarget(
      mode: CalendarMode,
      direction: Direction,
    ): string | undefined {
      if (mode === "day")
        return findAdjacentVisibleDate(viewRange, date, direction);
      const sameWeekday = shiftPeriod("week", date, direction);
      if (isDateVisible(viewRange, sameWeekday)) return sameWeekday;
      return findAdjacentVisibleDate(
        viewRange,
        direction === 1 ? week.end : week.start,
        direction,
      );
    }

    return {
      date,
      week,
      visibleDates: listWeekDates(week).filter((weekDate) =>
        isDateVisible(viewRange, weekDate),
      ),
      canStep: (mode: CalendarMode, direction: Direction) =>
        findStepTarget(mode, direction) !== undefined,
      stepBy: (mode: CalendarMode, direction: Direction) =>
        selectDate(findStepTarget(mode, direction) ?? date),
      selectDate,
    };
  }, [viewRange, weekStart, selectedDate, today]);
}
