import * as fc from "fast-check";

import { commitChange } from "../../src/actions/commit";
import { changeCurrency } from "../../src/actions/currency";
import { deleteStudent, saveStudent } from "../../src/actions/students";
import {
  planAdjustmentDeletion,
  planAdjustmentSave,
} from "../../src/domain/billing/adjustments";
import {
  planPaymentDeletion,
  planPaymentSave,
  planQuickPayment,
} from "../../src/domain/billing/payments";
import { shiftDate } from "../../src/domain/dates/localDate";
import { getPeriodRange } from "../../src/domain/dates/periods";
import {
  ADJUSTMENT_KINDS,
  PAYMENT_METHODS,
  RATE_UNITS,
  SESSION_STATUSES,
} from "../../src/domain/records/constants";
import { RefusalError } from "../../src/domain/records/refusalError";
import {
  CONFLICT_POLICIES,
  planWeekCopy,
} from "../../src/domain/schedule/copyWeek";
import {
  planSessionCreation,
  planSessionDeletion,
  planSessionUpdate,
  planStatusChange,
  planTimeOff,
} from "../../src/domain/schedule/sessionChanges";
import { planViewRangeChange } from "../../src/domain/schedule/viewRange";
import { planSettingsChange } from "../../src/domain/settings/settings";
import {
  planStudentDeactivation,
  planStudentReactivation,
  planStudentUpdate,
} from "../../src/domain/students/studentChanges";
import { buildThreeStudents } from "../builders";
import { PROPERTY_SEED } from "../domainSupport";
import { PHOTO_BASE64 } from "../fixtures";
import { resetStorage } from "../storage";
import { getDataset, openSeededWorkspace } from "../workspaceSupport";

const date = fc
  .integer({ min: -20, max: 20 })
  .map((offset) => shiftDate("2027-03-10", offset));
const amount = fc.integer({ min: 1, max: 9999 });
const makeOptional = (arbitrary) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });
const text = fc.string({ unit: "binary", maxLength: 8 });
const scope = fc.constantFrom("single", "following");
const rateFields = {
  defaultRate: fc.nat(9999),
  rateUnit: fc.constantFrom(...RATE_UNITS),
};

const sessionInput = fc.record({
  date,
  startTime: fc.constantFrom("09:00", "15:00", "23:30"),
  durationMin: fc.integer({ min: 15, max: 480 }),
  status: fc.constantFrom(...SESSION_STATUSES),
  rateOverride: makeOptional(fc.nat(9999)),
  rateOverrideUnit: makeOptional(fc.constantFrom(...RATE_UNITS)),
  missedFee: makeOptional(amount),
  note: text,
});
const paymentInput = fc.record({
  date,
  amount,
  method: fc.constantFrom(...PAYMENT_METHODS),
  note: text,
});
const adjustmentInput = fc.record({
  date,
  amount,
  kind: fc.constantFrom(...ADJUSTMENT_KINDS),
  label: fc.constant("Books"),
});
const copyOptions = fc.record({
  weekCount: fc.integer({ min: 1, max: 3 }),
  conflictPolicy: fc.constantFrom(...CONFLICT_POLICIES),
  replacesMarked: fc.boolean(),
  copiesDetails: fc.boolean(),
});

/** `execute` receives a random record of `collection` as its target; the action is skipped if there is none. */
function defineAction(name, collection, inputs, execute) {
  return fc
    .record({
      name: fc.constant(name),
      targetIndex: fc.nat(),
      inputs: fc.tuple(...inputs),
    })
    .map((action) => ({ ...action, collection, execute }));
}

function defineChange(name, collection, inputs, createPlanner) {
  return defineAction(name, collection, inputs, (workspace, ...parameters) =>
    commitChange(workspace, createPlanner(...parameters)),
  );
}

const NEW_STUDENT = {
  firstName: "Mei",
  lastName: "",
  notes: "",
  startDate: "2027-01-01",
  photo: { action: "replace", base64Jpeg: PHOTO_BASE64 },
};

const addSession = defineChange(
  "add session",
  "students",
  [sessionInput],
  ({ id }, input) => planSessionCreation({ ...input, studentId: id }),
);

const action = fc.oneof(
  { weight: 6, arbitrary: addSession },
  defineAction(
    "add student",
    "students",
    [fc.record(rateFields)],
    (workspace, _student, rate) =>
      saveStudent(workspace, { ...NEW_STUDENT, ...rate }, {}),
  ),
  defineAction("delete student", "students", [], (workspace, { id }) =>
    deleteStudent(workspace, id),
  ),
  defineAction(
    "change currency",
    "students",
    [fc.constantFrom("USD", "JPY", "KWD")],
    (workspace, _student, currency) => changeCurrency(workspace, currency),
  ),
  defineChange(
    "change rate",
    "students",
    [fc.record(rateFields), makeOptional(date)],
    ({ id }, rate, effectiveDate) => planStudentUpdate(id, rate, effectiveDate),
  ),
  defineChange(
    "deactivate",
    "students",
    [fc.constantFrom("keep", "delete")],
    ({ id }, choice) => planStudentDeactivation(id, choice),
  ),
  defineChange("reactivate", "students", [], ({ id }) =>
    planStudentReactivation(id),
  ),
  defineChange("time off", "students", [date], ({ id }, start) =>
    planTimeOff({ start, end: shiftDate(start, 14) }, id),
  ),
  defineChange("add payment", "students", [paymentInput], ({ id }, input) =>
    planPaymentSave({ ...input, studentId: id }),
  ),
  defineChange(
    "add adjustment",
    "students",
    [adjustmentInput],
    ({ id }, input) => planAdjustmentSave({ ...input, studentId: id }),
  ),
  defineChange(
    "change settings",
    "students",
    [fc.constantFrom(0, 1)],
    (_student, weekStart) =>
      planSettingsChange({ weekStart, tutorName: "Sam" }),
  ),
  defineChange("change view range", "students", [date], (_student, startDate) =>
    planViewRangeChange({ startDate, weekdays: [1, 2] }),
  ),
  defineChange(
    "edit session",
    "sessions",
    [sessionInput, scope],
    planSessionUpdate,
  ),
  defineChange("delete session", "sessions", [scope], planSessionDeletion),
  defineChange("move session to Teo", "sessions", [], (session) =>
    planSessionUpdate(session, { studentId: "teo" }, "single"),
  ),
  defineChange(
    "mark session",
    "sessions",
    [fc.constantFrom(...SESSION_STATUSES)],
    (session, status) => planStatusChange([session], status),
  ),
  defineChange("quick payment", "sessions", [], planQuickPayment),
  defineChange("copy week", "sessions", [copyOptions], (session, options) =>
    planWeekCopy({ ...options, week: getPeriodRange("week", session.date, 1) }),
  ),
  defineChange("edit payment", "payments", [paymentInput], (payment, input) =>
    planPaymentSave({ ...input, studentId: payment.studentId }, payment),
  ),
  defineChange("delete payment", "payments", [], planPaymentDeletion),
  defineChange("delete adjustment", "adjustments", [], planAdjustmentDeletion),
);

export async function executeAction(
  workspace,
  { collection, targetIndex, inputs, execute },
) {
  const targets = getDataset(workspace)[collection];
  if (targets.length === 0) return;
  try {
    await execute(workspace, targets[targetIndex % targets.length], ...inputs);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
  }
}

/** Calls `checkProperty` with a new workspace on SQLite and a random sequence of actions, many times. */
export function forAllActionSequences(checkProperty) {
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 20, maxLength: 40 }),
    async (actions) => {
      resetStorage();
      await checkProperty(
        await openSeededWorkspace({ students: buildThreeStudents() }),
        actions,
      );
    },
  );
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
}

/** Calls `checkState` after each action of each random sequence. */
export function forAllReachableStates(checkState) {
  return forAllActionSequences(async (workspace, actions) => {
    for (const nextAction of actions) {
      await executeAction(workspace, nextAction);
      checkState({
        records: workspace.state.getState().records,
        dataset: getDataset(workspace),
      });
    }
  });
}

/** Calls `checkWorkspace` at the end of each random sequence. */
export function forAllFinalWorkspaces(checkWorkspace) {
  return forAllActionSequences(async (workspace, actions) => {
    for (const nextAction of actions)
      await executeAction(workspace, nextAction);
    await checkWorkspace(workspace);
  });
}
