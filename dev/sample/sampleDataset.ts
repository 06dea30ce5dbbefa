import { getBilledCharge } from "../../src/domain/billing/charges";
import {
  DAYS_PER_WEEK,
  type LocalDateTime,
  shiftDate,
} from "../../src/domain/dates/localDate";
import { getPeriodRange } from "../../src/domain/dates/periods";
import { sumBy } from "../../src/domain/money/arithmetic";
import { compareChronologically } from "../../src/domain/records/datedIndex";
import type {
  Dataset,
  Payment,
  PaymentMethod,
  Session,
  SessionStatus,
  Student,
} from "../../src/domain/records/types";
import { hasStarted } from "../../src/domain/schedule/sessionQueries";
import { FULL_VIEW_RANGE } from "../../src/domain/schedule/viewRange";

// All people here are invented.

interface SampleProfile {
  student: Pick<
    Student,
    "id" | "firstName" | "lastName" | "defaultRate" | "rateUnit"
  > &
    Partial<Student>;
  /** `dayOffset` counts from Monday. */
  slots: { dayOffset: number; startTime: string; durationMin: number }[];
  /** Week offsets are relative to the current week. */
  firstWeek: number;
  lastWeek: number;
  lastPaidWeek: number;
  method: PaymentMethod;
}

const PROFILES: SampleProfile[] = [
  {
    student: {
      id: "noor",
      firstName: "Noor",
      lastName: "Haddad",
      defaultRate: 4000,
      rateUnit: "session",
      email: "noor@example.org",
      parentName: "Rana Haddad",
      parentPhone: "+1 202-555-0111",
      notes: "Exam in June.",
    },
    slots: [
      { dayOffset: 0, startTime: "15:00", durationMin: 60 },
      { dayOffset: 2, startTime: "18:00", durationMin: 60 },
      { dayOffset: 3, startTime: "15:00", durationMin: 60 },
    ],
    firstWeek: -30,
    lastWeek: 6,
    lastPaidWeek: -1,
    method: "cash",
  },
  {
    student: {
      id: "elodie",
      firstName: "Élodie",
      lastName: "Marchand",
      defaultRate: 6000,
      rateUnit: "hour",
      parentName: "Claire Marchand",
      parentPhone: "+1 202-555-0147",
      parentEmail: "claire@example.org",
      addressNotes: "Side door, ring twice",
    },
    slots: [
      { dayOffset: 0, startTime: "17:00", durationMin: 90 },
      { dayOffset: 2, startTime: "16:00", durationMin: 60 },
      { dayOffset: 4, startTime: "16:00", durationMin: 90 },
    ],
    firstWeek: -60,
    lastWeek: 6,
    lastPaidWeek: -1,
    method: "transfer",
  },
  {
    student: {
      id: "teo",
      firstName: "Teo",
      lastName: "Okafor",
      defaultRate: 3500,
      rateUnit: "session",
      phone: "+1 202-555-0183",
    },
    slots: [
      { dayOffset: 1, startTime: "14:00", durationMin: 45 },
      { dayOffset: 3, startTime: "17:30", durationMin: 45 },
      { dayOffset: 5, startTime: "14:30", durationMin: 60 },
    ],
    firstWeek: -8,
    lastWeek: 6,
    lastPaidWeek: -1,
    method: "card",
  },
  {
    student: {
      id: "zoe",
      firstName: "Zoë",
      lastName: "Brändli",
      defaultRate: 3500,
      rateUnit: "session",
      email: "zoe@example.org",
    },
    slots: [{ dayOffset: 1, startTime: "16:00", durationMin: 60 }],
    firstWeek: -40,
    lastWeek: -9,
    lastPaidWeek: -10,
    method: "cash",
  },
];

const NOTES = [
  "Quadratics, page 42 for homework",
  "Went through the mock exam",
  "Word problems need more practice",
  "",
];
const UNMARKED_SESSION_COUNT = 2;

function getPastStatus(sessionIndex: number): SessionStatus {
  if (sessionIndex % 17 === 7) return "absent";
  return sessionIndex % 11 === 5 ? "cancelled" : "attended";
}

function createProfileRecords(profile: SampleProfile, now: LocalDateTime) {
  const monday = getPeriodRange("week", now.date, 1).start;
  const getDate = (week: number, dayOffset = 0) =>
    shiftDate(monday, week * DAYS_PER_WEEK + dayOffset);
  const startDate = getDate(profile.firstWeek);
  const isActive = profile.lastWeek >= 0;
  const student: Student = {
    notes: "",
    startDate,
    status: isActive ? "active" : "inactive",
    inactiveSince: isActive ? undefined : getDate(profile.lastWeek + 1),
    createdAt: `${startDate}T08:00:00.000Z`,
    updatedAt: `${startDate}T08:00:00.000Z`,
    ...profile.student,
  };

  const sessions: Session[] = [];
  const payments: Payment[] = [];
  for (let week = profile.firstWeek; week <= profile.lastWeek; week += 1) {
    for (const { dayOffset, ...slot } of profile.slots) {
      const index = sessions.length;
      const session: Session = {
        ...slot,
        id: `${student.id}-session-${index}`,
        studentId: student.id,
        date: getDate(week, dayOffset),
        status: "scheduled",
        note: "",
      };
      if (hasStarted(session, now)) session.status = getPastStatus(index);
      if (session.status === "attended")
        session.note = NOTES[index % NOTES.length] ?? "";
      sessions.push(session);
    }
    const amount = sumBy(sessions.slice(-profile.slots.length), (session) =>
      getBilledCharge(session, student),
    );
    if (week <= profile.lastPaidWeek && amount > 0) {
      payments.push({
        id: `${student.id}-payment-${week}`,
        studentId: student.id,
        date: getDate(week + 1),
        amount,
        method: profile.method,
        note: "",
      });
    }
  }
  return { student, sessions, payments };
}

export function createSampleDataset(now: LocalDateTime): Dataset {
  const profileRecords = PROFILES.map((profile) =>
    createProfileRecords(profile, now),
  );
  const sessions = profileRecords
    .flatMap((records) => records.sessions)
    .sort(compareChronologically);
  for (const session of sessions
    .filter((candidate) => hasStarted(candidate, now))
    .slice(-UNMARKED_SESSION_COUNT)) {
    Object.assign(session, { status: "scheduled", note: "" });
  }

  return {
    students: profileRecords.map((records) => records.student),
    sessions,
    payments: [
      ...profileRecords.flatMap((records) => records.payments),
      {
        id: "teo-prepayment",
        studentId: "teo",
        date: shiftDate(now.date, -16),
        amount: 17500,
        method: "card",
        note: "Five sessions ahead",
      },
    ],
    adjustments: [
      {
        id: "elodie-workbook",
        studentId: "elodie",
        date: shiftDate(now.date, -9),
        kind: "charge",
        amount: 1800,
        label: "Workbook",
      },
    ],
    settings: {
      currency: "USD",
      weekStart: 1,
      defaultDurationMin: 60,
      tutorName: "Sam Rivera",
      paymentInstructions: "Cash, or transfer to account 0123 4567",
    },
    viewRange: FULL_VIEW_RANGE,
  };
}
