import { getBalance } from "../../src/domain/billing/balance";
import { buildStatement } from "../../src/domain/billing/statement";
import { getPeriodRange } from "../../src/domain/dates/periods";
import { calculateEarnings } from "../../src/domain/earnings/earnings";
import {
  getDefaultRateEffectiveDate,
  planStudentUpdate,
} from "../../src/domain/students/studentChanges";
import { applyPlan, getBalanceOf, NOW } from "../domainSupport";
import { forAllReachableStates } from "./randomActions";
import {
  calculateReferenceBalance,
  calculateReferenceTotals,
} from "./referenceBilling";

const FEBRUARY = { start: "2027-02-01", end: "2027-02-28" };
const MARCH = { start: "2027-03-01", end: "2027-03-31" };

function forAllStudents(checkStudent) {
  return forAllReachableStates((state) =>
    state.dataset.students.forEach((student) => checkStudent(student, state)),
  );
}

test("balances equal the reference calculation", () =>
  forAllStudents((student, { records, dataset }) => {
    expect(getBalance(records, student)).toBe(
      calculateReferenceBalance(dataset, student.id),
    );
  }));

test("earnings equal the reference calculation", () =>
  forAllReachableStates(({ records, dataset }) => {
    for (const unit of ["week", "month", "year"]) {
      const { start, end } = getPeriodRange(
        unit,
        "2027-03-01",
        dataset.settings.weekStart,
      );
      const expected = calculateReferenceTotals(
        dataset,
        ({ date }) => date >= start && date <= end,
      );
      expect(calculateEarnings(records, { start, end })).toMatchObject(
        expected,
      );
    }
  }));

test("a rate change from the preset date moves no balance", () =>
  forAllStudents((student, { records }) => {
    const newRate = {
      defaultRate: student.defaultRate + 777,
      rateUnit: student.rateUnit === "hour" ? "session" : "hour",
    };
    const effectiveDate = getDefaultRateEffectiveDate(
      records,
      student.id,
      NOW.date,
    );
    const updated = applyPlan(
      records,
      planStudentUpdate(student.id, newRate, effectiveDate),
    );
    expect(getBalanceOf(updated.records, student.id)).toBe(
      getBalance(records, student),
    );
  }));

test("a statement's opening balance and lines add up to the balance on its last day", () =>
  forAllStudents((student, { records, dataset }) => {
    const { openingBalance, lines, closingBalance } = buildStatement(
      records,
      student,
      MARCH,
    );
    const expected = calculateReferenceBalance(dataset, student.id, MARCH.end);
    expect(
      lines.reduce((total, line) => total + line.amount, openingBalance),
    ).toBe(expected);
    expect(closingBalance).toBe(expected);
  }));

test("a statement opens with the previous period's closing balance", () =>
  forAllStudents((student, { records }) => {
    expect(buildStatement(records, student, MARCH).openingBalance).toBe(
      buildStatement(records, student, FEBRUARY).closingBalance,
    );
  }));
