import type { StudentFormValues } from "../domain/forms/studentForm";
import type { RecordKey } from "../domain/records/types";

export type TabParams = {
  Students: undefined;
  Attendance: undefined;
  Payments: undefined;
  Earnings: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: undefined;
  StudentDetail: { studentId: string };
  StudentEdit: {
    studentId?: string;
    draftValues?: StudentFormValues;
    /** Save goes back instead of opening the new student. */
    returnsToCaller?: boolean;
  };
  InactiveStudents: undefined;
  SessionEdit: {
    sessionKey?: RecordKey;
    studentId?: string;
    date?: string;
    startTime?: string;
  };
  UnmarkedSessions: undefined;
  CalendarRange: undefined;
  TimeOff: undefined;
  PaymentEdit: { paymentKey?: RecordKey; studentId?: string };
  AdjustmentEdit: { studentId: string; adjustmentId?: string };
  Statement: { studentId: string };
  Spreadsheet: undefined;
  SafetyCopies: undefined;
  Settings: undefined;
  Tour: undefined;
  Privacy: undefined;
  OpenSource: undefined;
};
