import { importBackup } from "../../src/actions/backupImport";
import { commitChange } from "../../src/actions/commit";
import { changeCurrency } from "../../src/actions/currency";
import { deleteStudent, saveStudent } from "../../src/actions/students";
import { planWeekCopy } from "../../src/domain/schedule/copyWeek";
import {
  buildAdjustment,
  buildPayment,
  buildSessionsOn,
  buildStudent,
  buildThreeStudents,
} from "../builders";
import { checkBackup } from "../fakes/backupStandIn";
import { writeFaults } from "../fakes/writeFaults";
import { PHOTO_BASE64, VERSION_1_BACKUP } from "../fixtures";
import { resetStorage } from "../storage";
import {
  createTestServices,
  openSeededWorkspace,
  readSnapshot,
  reopenWorkspace,
  suppressWarnings,
} from "../workspaceSupport";

suppressWarnings();

const SEED = {
  students: buildThreeStudents(),
  sessions: buildSessionsOn(["2027-03-08", "2027-03-09", "2027-03-15"], {
    rateOverride: 2550,
  }),
  payments: [buildPayment()],
  adjustments: [buildAdjustment()],
  photos: ["noor", "teo"].map((studentId) => ({
    studentId,
    base64Jpeg: btoa(`photo of ${studentId}`),
  })),
};

const ACTIONS = {
  import: async (workspace) =>
    importBackup(workspace, (await checkBackup(VERSION_1_BACKUP)).backup),
  "week copy": (workspace) =>
    commitChange(
      workspace,
      planWeekCopy({
        week: { start: "2027-03-08", end: "2027-03-14" },
        weekCount: 3,
        conflictPolicy: "replace",
      }),
    ),
  "student deletion": (workspace) => deleteStudent(workspace, "noor"),
  "currency change": (workspace) => changeCurrency(workspace, "JPY"),
  "photo replacement": (workspace) =>
    saveStudent(
      workspace,
      {
        ...buildStudent(),
        photo: { action: "replace", base64Jpeg: PHOTO_BASE64 },
      },
      { studentId: "noor" },
    ),
};

const FAULT_MODES = {
  "one write fails": (writeIndex, faultIndex) => writeIndex === faultIndex,
  "all writes from one onward fail": (writeIndex, faultIndex) =>
    writeIndex >= faultIndex,
};

/** Runs `runAction` on fresh storage with sequential ids, so that all successful runs store the same. */
async function runTrial(runAction, isFailingWrite) {
  resetStorage();
  const services = createTestServices();
  let idCount = 0;
  services.system.createId = () => `id-${(idCount += 1)}`;
  const workspace = await openSeededWorkspace(SEED, services);
  const initial = await readSnapshot(workspace);

  writeFaults.failWhen(isFailingWrite);
  const [{ status }] = await Promise.allSettled([runAction(workspace)]);
  const { failedWriteCount } = writeFaults;
  writeFaults.reset();

  const inMemory = await readSnapshot(workspace);
  return {
    initial,
    status,
    failedWriteCount,
    inMemory,
    stored: await readSnapshot(await reopenWorkspace()),
  };
}

describe.each(Object.entries(ACTIONS))("%s", (_actionName, runAction) => {
  test.each(Object.entries(FAULT_MODES))(
    "rejects with the old data or resolves with the new when %s",
    async (_modeName, isFailingWrite) => {
      const { initial, stored: expectedOnSuccess } = await runTrial(
        runAction,
        () => false,
      );
      expect(expectedOnSuccess).not.toEqual(initial);

      const statuses = [];
      for (let faultIndex = 0; ; faultIndex += 1) {
        const trial = await runTrial(runAction, (writeIndex) =>
          isFailingWrite(writeIndex, faultIndex),
        );
        if (trial.failedWriteCount === 0) break;
        statuses.push(trial.status);
        expect(trial.stored).toEqual(
          trial.status === "rejected" ? initial : expectedOnSuccess,
        );
        expect(trial.inMemory).toEqual(trial.stored);
      }
      expect(
        statuses.filter((status) => status === "rejected").length,
      ).toBeGreaterThanOrEqual(4);
    },
  );
});
