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
import { AddSessionButton } from "./AddSessionButton";
import { DaySessionCard } from "./DaySessionCard";
import { SessionNoteDialog } from "./SessionNoteDialog";
import type { CalendarCursor } from "./useCalendarCursor";
import { useRowReveal } from "./useRowReveal";

export function DayAgenda({
  records,
  cursor,
}: {
  records: Records;
  cursor: CalendarCursor;
}) {
  const { t } = useTranslation();
  const [noteSession, setNoteSession] = useState<Session>();
  // After "Attended", the payment button and the notice appear together and may not both fit.
  const { listRef, revealRow } = useRowReveal<Session>();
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
        ref={listRef}
        data={sessions}
        ListFooterComponent={<AddSessionButton date={date} />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title={t("attendance.emptyDayTitle")}
            message={t("attendance.emptyDayMessage")}
          />
        }
        renderItem={({ item, index }) => (
          <DaySessionCard
            session={item}
            student={getStudent(records, item.studentId)}
            previousNote={getPreviousNote(records, item)}
            rowIndex={index}
            onEditNote={setNoteSession}
            onAttended={revealRow}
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
