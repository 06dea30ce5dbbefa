import { importBackup } from "../../src/actions/backupImport";
import { undoChange } from "../../src/actions/commit";
import { createRecords } from "../../src/domain/records/records";
import { checkBackup } from "../fakes/backupStandIn";
import {
  getDataset,
  readSharedFile,
  readSnapshot,
  reopenWorkspace,
  shareBackup,
} from "../workspaceSupport";
import {
  executeAction,
  forAllActionSequences,
  forAllFinalWorkspaces,
  forAllReachableStates,
} from "./randomActions";

test("at most 3 students are active", () =>
  forAllReachableStates(({ dataset }) => {
    expect(
      dataset.students.filter(({ status }) => status === "active").length,
    ).toBeLessThanOrEqual(3);
  }));

test("no record refers to a missing student", () =>
  forAllReachableStates(
    ({ records, dataset: { sessions, payments, adjustments } }) => {
      const orphans = [...sessions, ...payments, ...adjustments].filter(
        ({ studentId }) => !records.students.has(studentId),
      );
      expect(orphans).toEqual([]);
    },
  ));

test("incrementally updated indexes equal rebuilt ones", () =>
  forAllReachableStates(({ records, dataset }) => {
    expect(records).toEqual(createRecords(dataset));
  }));

test("undo restores the previous records exactly", () =>
  forAllActionSequences(async (workspace, actions) => {
    for (const action of actions) {
      const stateBefore = workspace.state.getState();
      await executeAction(workspace, action);
      const { lastChange } = workspace.state.getState();
      if (lastChange === stateBefore.lastChange) continue;

      await undoChange(workspace, lastChange);
      expect(workspace.state.getState().records).toEqual(stateBefore.records);
      expect(createRecords(await workspace.database.load())).toEqual(
        stateBefore.records,
      );
      await executeAction(workspace, action);
    }
  }));

test("a reopened store equals memory", () =>
  forAllFinalWorkspaces(async (workspace) => {
    expect(await readSnapshot(await reopenWorkspace())).toEqual(
      await readSnapshot(workspace),
    );
  }));

test("the photo directory holds exactly the referenced files", () =>
  forAllFinalWorkspaces(async (workspace) => {
    const referencedNames = getDataset(workspace).students.flatMap(
      ({ photoPath }) => photoPath ?? [],
    );
    expect(await workspace.photos.list()).toEqual(referencedNames.sort());
  }));

test("export followed by import changes nothing", () =>
  forAllFinalWorkspaces(async (workspace) => {
    const expected = await readSnapshot(workspace);
    await shareBackup(workspace);
    const { backup } = await checkBackup(readSharedFile(workspace.services));
    await importBackup(workspace, backup);
    expect(await readSnapshot(await reopenWorkspace())).toEqual(expected);
  }));
