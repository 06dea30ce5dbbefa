import { countDaysBetween } from "../dates/localDate";
import type { StudentFormValues } from "../forms/studentForm";

export const THEME_MODES = ["light", "dark", "system"] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const LANGUAGE_CHOICES = ["en", "de", "system"] as const;

export const EXPORT_REMINDER_DAYS = 30;

/** A student form saved while the photo picker is open, in case Android destroys the activity. */
export interface StudentDraft {
  studentId?: string;
  values: StudentFormValues;
}

/** State of this phone. It is outside the backup and outside undo. */
export interface Preferences {
  themeMode: ThemeMode;
  language: (typeof LANGUAGE_CHOICES)[number];
  lastExportDate?: string;
  /** Date of the oldest change that no export holds. */
  unexportedSince?: string;
  reminderDismissedDate?: string;
  studentDraft?: StudentDraft;
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeMode: "system",
  language: "system",
};

/** A dismissed reminder returns after another EXPORT_REMINDER_DAYS. */
export function isExportReminderDue(
  { unexportedSince, reminderDismissedDate }: Preferences,
  today: string,
): boolean {
  const isOverdue = (date: string) =>
    countDaysBetween(date, today) > EXPORT_REMINDER_DAYS;
  if (!unexportedSince || !isOverdue(unexportedSince)) return false;
  return !reminderDismissedDate || isOverdue(reminderDismissedDate);
}
