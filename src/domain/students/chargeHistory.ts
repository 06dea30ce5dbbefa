import type { LocalDateTime } from "../dates/localDate";
import { compareChronologically, listByStudent } from "../records/datedIndex";
import type { Records } from "../records/records";
import { listUpcomingSessions } from "../schedule/sessionQueries";

/** A year of copied weeks would otherwise push the recent past far down the list. */
const VISIBLE_UPCOMING_COUNT = 2;

/** Lists a student's sessions and adjustments, newest first. */
export function getChargeHistory(
  records: Records,
  studentId: string,
  now: LocalDateTime,
  includesAllUpcoming: boolean,
) {
  const hiddenSessions = new Set(
    includesAllUpcoming
      ? []
      : listUpcomingSessions(records, studentId, now).slice(
          VISIBLE_UPCOMING_COUNT,
        ),
  );
  const sessions = listByStudent(records.sessions, studentId).filter(
    (session) => !hiddenSessions.has(session),
  );
  return {
    items: [...sessions, ...listByStudent(records.adjustments, studentId)]
      .sort(compareChronologically)
      .reverse(),
    hiddenCount: hiddenSessions.size,
  };
}
