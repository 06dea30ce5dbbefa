import { buildDataset, buildSession } from "../../test/builders";
import { checkBackup } from "../../test/fakes/backupStandIn";
import { writeFaults } from "../../test/fakes/writeFaults";
import { PHOTO_BASE64 } from "../../test/fixtures";
import {
  getDataset,
  openSeededWorkspace,
  readSnapshot,
} from "../../test/workspaceSupport";
import { importBackup } from "./backupImport";
import { changeCurrency } from "./currency";
import { listSafetyCopies, readSafetyCopy } from "./safetyCopies";
import { deleteStudent } from "./students";

async function createCopies(workspace, copyCount) {
  for (let index = 0; index < copyCount; index += 1)
    await changeCurrency(workspace, index % 2 ? "USD" : "EUR");
}

async function listSequenceNumbers(workspace) {
  return (await listSafetyCopies(workspace.services)).map(
    (copy) => copy.sequenceNumber,
  );
}

test("restoring a deletion's copy brings back the student, records and photo", async () => {
  const workspace = await openSeededWorkspace({
    sessions: [buildSession()],
    photos: [{ studentId: "noor", base64Jpeg: PHOTO_BASE64 }],
  });
  const expected = await readSnapshot(workspace);
  await deleteStudent(workspace, "noor");

  const [copy] = await listSafetyCopies(workspace.services);
  await importBackup(
    workspace,
    (await checkBackup(await readSafetyCopy(workspace.services, copy))).backup,
  );
  expect(await readSnapshot(workspace)).toEqual(expected);
});

test("the action does not run if the copy cannot be written", async () => {
  const workspace = await openSeededWorkspace();
  writeFaults.failWhen((_index, description) =>
    description.startsWith("write"),
  );
  await expect(deleteStudent(workspace, "noor")).rejects.toThrow(
    "safetyCopyFailed",
  );
  expect(getDataset(workspace).students).toHaveLength(1);
});

test("the five newest copies are retained", async () => {
  const workspace = await openSeededWorkspace();
  await createCopies(workspace, 7);
  expect(await listSequenceNumbers(workspace)).toEqual([7, 6, 5, 4, 3]);
});

test("the latest import's copy is retained beyond the five newest", async () => {
  const workspace = await openSeededWorkspace();
  await importBackup(workspace, { dataset: buildDataset(), photos: [] });
  await createCopies(workspace, 6);
  expect(await listSequenceNumbers(workspace)).toEqual([7, 6, 5, 4, 3, 1]);
});

test("a failed action displaces no copy", async () => {
  const workspace = await openSeededWorkspace();
  await createCopies(workspace, 5);
  writeFaults.failWhen((_index, description) => description === "COMMIT");
  await expect(deleteStudent(workspace, "noor")).rejects.toThrow();
  expect(await listSequenceNumbers(workspace)).toEqual([5, 4, 3, 2, 1]);
});
