import { getSessionDebit, getSessionRate } from "../billing/charges";
import { DAYS_PER_WEEK, shiftDate } from "../dates/localDate";
import type { DateRange } from "../dates/periods";
import { sumBy } from "../money/arithmetic";
import { type Planner, toRemoval } from "../records/change";
import { groupRecords, listInRange } from "../records/datedIndex";
import { getStudent, type Records } from "../records/records";
import type { Session } from "../records/types";
import type { SessionChange } from "./sessionChanges";

export const MAX_COPY_WEEKS = 52;
export const CONFLICT_POLICIES = ["skip", "replace"] as const;

interface CopyWeekOptions {
  week: DateRange;
  weekCount: number;
  conflictPolicy: (typeof CONFLICT_POLICIES)[number];
  /** Lets "replace" also overwrite conflicts that are no longer scheduled. */
  replacesMarked: boolean;
  /** Copies rate overrides and notes. */
  copiesDetails: boolean;
}

interface CopyWeekChange extends SessionChange {
  createdCount: number;
  skippedCount: number;
}

interface CopyTarget {
  source: Session;
  date: string;
  conflicts: readonly Session[];
}

const isMarked = (session: Session) => session.status !== "scheduled";

function getConflictKey(session: Session, date: string): string {
  return `${date} ${session.startTime} ${session.studentId}`;
}

function listSources(records: Records, week: DateRange): Session[] {
  return listInRange(records.sessions, week).filter(
    (session) => getStudent(records, session.studentId).status === "active",
  );
}

function listTargets(
  records: Records,
  week: DateRange,
  weekCount: number,
): CopyTarget[] {
  const targetRange = {
    start: shiftDate(week.end, 1),
    end: shiftDate(week.end, weekCount * DAYS_PER_WEEK),
  };
  const existingByKey = groupRecords(
    listInRange(records.sessions, targetRange),
    (session) => getConflictKey(session, session.date),
  );
  const sourcesByDate = groupRecords(
    listSources(records, week),
    (session) => session.date,
  );

  const targets: CopyTarget[] = [];
  for (let weekOffset = 1; weekOffset <= weekCount; weekOffset += 1) {
    for (const [sourceDate, sources] of sourcesByDate) {
      const date = shiftDate(sourceDate, weekOffset * DAYS_PER_WEEK);
      for (const source of sources) {
        targets.push({
          source,
          date,
          conflicts: existingByKey.get(getConflictKey(source, date)) ?? [],
        });
      }
    }
  }
  return targets;
}

/** Two identical source sessions share their conflicts, hence the Set. */
function listConflicts(targets: readonly CopyTarget[]): Session[] {
  return Array.from(new Set(targets.flatMap((target) => target.conflicts)));
}

function getCopiedDetails(records: Records, source: Session): Partial<Session> {
  if (source.rateOverride === undefined) return { note: source.note };
  const student = getStudent(records, source.studentId);
  return {
    note: source.note,
    rateOverride: source.rateOverride,
    rateOverrideUnit: getSessionRate(source, student).unit,
  };
}

export function isValidWeekCount(weekCount: number): boolean {
  return weekCount >= 1 && weekCount <= MAX_COPY_WEEKS;
}

export function summarizeSourceWeek(records: Records, week: DateRange) {
  const sources = listSources(records, week);
  return {
    sourceCount: sources.length,
    inactiveCount: listInRange(records.sessions, week).length - sources.length,
    hasDetails: sources.some(
      (session) => session.rateOverride !== undefined || session.note !== "",
    ),
  };
}

/** Returns how many conflicts are already marked, and the amount that replacing them would erase. */
export function summarizeMarkedConflicts(
  records: Records,
  week: DateRange,
  weekCount: number,
) {
  const conflicts = listConflicts(listTargets(records, week, weekCount)).filter(
    isMarked,
  );
  return {
    count: conflicts.length,
    amount: sumBy(conflicts, (session) =>
      getSessionDebit(session, getStudent(records, session.studentId)),
    ),
  };
}

export function planWeekCopy(
  options: CopyWeekOptions,
): Planner<CopyWeekChange> {
  const isReplaceable = (conflict: Session) =>
    options.conflictPolicy === "replace" &&
    (options.replacesMarked || !isMarked(conflict));

  return (records, context) => {
    const targets = listTargets(records, options.week, options.weekCount);
    const acceptedTargets = targets.filter((target) =>
      target.conflicts.every(isReplaceable),
    );
    const copies = acceptedTargets.map(({ source, date }): Session => ({
      id: context.createId(),
      studentId: source.studentId,
      date,
      startTime: source.startTime,
      durationMin: source.durationMin,
      status: "scheduled",
      note: "",
      copiedFromId: source.id,
      ...(options.copiesDetails && getCopiedDetails(records, source)),
    }));
    return {
      sessions: [
        ...listConflicts(acceptedTargets).map(toRemoval),
        ...copies.map((after) => ({ after })),
      ],
      createdCount: copies.length,
      skippedCount: targets.length - copies.length,
    };
  };
}
