import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DayStrip } from "../../components/calendar/DayStrip";
import { SwipeArea } from "../../components/calendar/SwipeArea";
import { EmptyState } from "../../components/layout/EmptyState";
import { RecordList } from "../../components/lists/RecordList";
import { listInRange } from "../../domain/records/datedIndex";
import { getStudent, type Records } from "../../domain/records/records";
import type { Session } from "../../domain/records/types";
import { getPreviousNote } from "../../domain/schedule/sessionQueries";
import { DaySessionCard } from "./DaySessionCard";
import { SessionNoteDialog } from "./SessionNoteDialog";
import type { CalendarCursor } from "./useCalendarCursor";

export function DayAgenda({
  records,
  cursor,
}: {
  records: Records;
  cursor: CalendarCursor;
}) {
  const { t } = useTranslation();
  const [noteSession, setNoteSession] = useState<Session>();
  const { date, visibleDates } = cursor;
  const sessions = visibleDates.includes(date)
    ? listInRange(records.sessions, { start: date, end: date })
    : [];

  return (
    <SwipeArea
      className="flex-1"
      onSwipe={(direction) => cursor.stepBy("day", direction)}
    >
      <DayStrip
        dates={visibleDates}
        selectedDate={date}
        onSelect={cursor.selectDate}
      />
      <RecordList
        data={sessions}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title={t("attendance.emptyDayTitle")}
            message={t("attendance.emptyDayMessage")}
          />
        }
        renderItem={({ item }) => (
          <DaySessionCard
            session={item}
            student={getStudent(records, item.studentId)}
            previousNote={getPreviousNote(records, item)}
            onEditNote={setNoteSession}
          />
        )}
      />
      {noteSession && (
        <SessionNoteDialog
          session={noteSession}
          onClose={() => setNoteSession(undefined)}
        />
      )}
    </SwipeArea>
  );
}
