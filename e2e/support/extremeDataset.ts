import {
  buildPayment,
  buildSession,
  buildThreeStudents,
} from "../../test/builders";

const students = buildThreeStudents(
  {
    firstName: "Maximiliana-Wilhelmina Alexandrina",
    lastName: "Wolfeschlegelsteinhausenbergerdorff von und zu Hohenzollern",
    defaultRate: 100_000_000,
    parentEmail: "a.very.long.address.without.any.break@subdomain.example.org",
  },
  { firstName: "نور الهدى", lastName: "عبد الرحمن" },
  { firstName: "さくら", lastName: "高橋" },
);

/** Very long and non-Latin names, maximum amounts, and a week of 40 sessions with triple overlaps. */
export const EXTREME_DATASET = {
  students,
  sessions: Array.from({ length: 40 }, (_, index) => {
    const slotIndex = Math.floor(index / 3);
    const dayOffset = slotIndex % 5;
    return buildSession({
      studentId: students[index % 3].id,
      date: `2027-03-${String(8 + dayOffset).padStart(2, "0")}`,
      startTime: `${10 + 2 * Math.floor(slotIndex / 5)}:${index % 2 ? "30" : "00"}`,
      status: dayOffset < 2 ? "attended" : "scheduled",
    });
  }),
  payments: students.map(({ id }, index) =>
    buildPayment({ studentId: id, amount: 100_000_000 / 100 ** index }),
  ),
};
