import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { WeekGrid } from "../../components/calendar/WeekGrid";
import { AppText } from "../../components/typography/AppText";
import { listInRange } from "../../domain/records/datedIndex";
import { getStudent, type Records } from "../../domain/records/records";
import type { Session } from "../../domain/records/types";
import { buildTimetable } from "../../domain/schedule/timetable";
import {
  getFullName,
  getShortName,
} from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLocale } from "../../provider/LocaleProvider";
import type { CalendarCursor } from "./useCalendarCursor";

/** Matches "3:00" in "3:00 PM": a block's position already tells the half of the day. */
const CLOCK_DIGITS = /\p{Nd}+\P{Nd}+\p{Nd}+/u;

export const WeekTimetable = memo(function WeekTimetable({
  records,
  cursor,
}: {
  records: Records;
  cursor: CalendarCursor;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useLocale();
  const sessions = listInRange(records.sessions, cursor.week);
  const statusLabels = useMemo(() => t("status", { returnObjects: true }), [t]);

  function getBlockLabels(session: Session) {
    const student = getStudent(records, session.studentId);
    const time = formatTime(session.startTime);
    const status = statusLabels[session.status].toLowerCase();
    return {
      name: getShortName(student),
      time: CLOCK_DIGITS.exec(time)?.[0] ?? time,
      accessibleName: [
        getFullName(student),
        formatDate(session.date, "longDay"),
        time,
        status,
      ].join(", "),
    };
  }

  return (
    <>
      <WeekGrid
        timetable={buildTimetable(cursor.visibleDates, sessions)}
        getBlockLabels={getBlockLabels}
        onSessionPress={(session) =>
          navigation.navigate("SessionEdit", { sessionKey: session })
        }
        onSlotPress={(date, startTime) =>
          navigation.navigate("SessionEdit", { date, startTime })
        }
        onSwipe={(direction) => cursor.stepBy("week", direction)}
      />
      {sessions.length === 0 && (
        <AppText variant="secondary" align="center" className="px-4 pt-2">
          {t("attendance.emptyWeek")}
        </AppText>
      )}
    </>
  );
});
