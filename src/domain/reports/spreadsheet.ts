import { sumAmounts } from "../money/arithmetic";
import { getStudent, type Records } from "../records/records";
import type {
  Payment,
  PaymentMethod,
  Session,
  SessionStatus,
} from "../records/types";
import { getFullName } from "../students/studentQueries";
import type { ReportTable } from "./reportTable";

// The headers are the same in every language, so that formulas and importers keep working.
const SCHEDULE_HEADERS = [
  "Date",
  "Day",
  "Time",
  "Student",
  "Duration",
  "Status",
];
const PAYMENT_HEADERS = ["Date", "Student", "Amount", "Method", "Note"];

interface ScheduleLabels {
  title: string;
  getWeekday: (date: string) => string;
  statuses: Record<SessionStatus, string>;
}

interface PaymentLabels {
  title: string;
  total: string;
  methods: Record<PaymentMethod, string>;
}

export function buildScheduleTable(
  records: Records,
  sessions: readonly Session[],
  labels: ScheduleLabels,
): ReportTable {
  return {
    title: labels.title,
    headers: SCHEDULE_HEADERS,
    rows: sessions.map((session) => [
      { type: "date", value: session.date },
      labels.getWeekday(session.date),
      { type: "time", value: session.startTime },
      getFullName(getStudent(records, session.studentId)),
      { type: "minutes", value: session.durationMin },
      labels.statuses[session.status],
    ]),
  };
}

export function buildPaymentTable(
  records: Records,
  payments: readonly Payment[],
  labels: PaymentLabels,
): ReportTable {
  return {
    title: labels.title,
    headers: PAYMENT_HEADERS,
    rows: payments.map((payment) => [
      { type: "date", value: payment.date },
      getFullName(getStudent(records, payment.studentId)),
      { type: "amount", value: payment.amount },
      labels.methods[payment.method],
      payment.note,
    ]),
    totalRow: [
      labels.total,
      "",
      { type: "amount", value: sumAmounts(payments) },
      "",
      "",
    ],
  };
}
