import type { DateRange } from "../dates/periods";
import { matchesQuery } from "../locale/text";
import { MAX_ACTIVE_STUDENTS } from "../records/constants";
import type { Records } from "../records/records";
import type { Student } from "../records/types";

type StudentName = Pick<Student, "firstName" | "lastName">;

// One shared Collator: localeCompare builds one per call, which stalls Android.
const nameCollator = new Intl.Collator();

export function getFullName(student: StudentName): string {
  return `${student.firstName} ${student.lastName}`.trim();
}

export function getShortName(student: StudentName): string {
  return student.firstName.trim() || student.lastName;
}

export function getInitials(student: StudentName): string {
  return [student.firstName, student.lastName]
    .map((name) => Array.from(name.trim().normalize("NFC"))[0] ?? "")
    .join("")
    .toUpperCase();
}

/** Lists the students with `status`, ordered by full name. */
export function listStudents(
  students: Records["students"],
  status: Student["status"],
): Student[] {
  return Array.from(students.values())
    .filter((student) => student.status === status)
    .sort((left, right) =>
      nameCollator.compare(getFullName(left), getFullName(right)),
    );
}

export function isStudentLimitReached(records: Records): boolean {
  return listStudents(records.students, "active").length >= MAX_ACTIVE_STUDENTS;
}

export function findOnlyActiveStudent(records: Records): Student | undefined {
  const students = listStudents(records.students, "active");
  return students.length === 1 ? students[0] : undefined;
}

export function searchStudents(students: Student[], query: string): Student[] {
  if (query === "") return students;
  return students.filter((student) =>
    matchesQuery(getFullName(student), query),
  );
}

/** An empty end of `range` is unbounded. */
export function isInactiveSinceWithin(
  { inactiveSince }: Student,
  { start, end }: DateRange,
): boolean {
  if (start === "" && end === "") return true;
  return (
    inactiveSince !== undefined &&
    inactiveSince >= start &&
    (end === "" || inactiveSince <= end)
  );
}
