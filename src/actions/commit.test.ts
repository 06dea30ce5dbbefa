import { buildDataset, buildPayment, buildStudent } from "../../test/builders";
import { getDataset, openSeededWorkspace } from "../../test/workspaceSupport";
import { planPaymentSave } from "../domain/billing/payments";
import { planStudentCreation } from "../domain/students/studentChanges";
import { importBackup } from "./backupImport";
import { commitChange, undoChange } from "./commit";
import { updatePreferences } from "./preferences";

const addPayment = (workspace) =>
  commitChange(workspace, planPaymentSave(buildPayment()));

test("concurrent creations cannot exceed the student limit", async () => {
  const workspace = await openSeededWorkspace();
  const results = await Promise.allSettled(
    [1, 2, 3].map(() =>
      commitChange(workspace, planStudentCreation(buildStudent())),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual([
    "fulfilled",
    "fulfilled",
    "rejected",
  ]);
});

test.each([
  ["a later change", addPayment],
  [
    "an import",
    (workspace) =>
      importBackup(workspace, { dataset: buildDataset(), photos: [] }),
  ],
  ["an undo", undoChange],
])("undo is refused after %s", async (_name, runLaterAction) => {
  const workspace = await openSeededWorkspace();
  const change = await addPayment(workspace);
  await runLaterAction(workspace, change);
  await expect(undoChange(workspace, change)).rejects.toThrow("undoExpired");
});

test("preferences are outside undo", async () => {
  const workspace = await openSeededWorkspace();
  const change = await addPayment(workspace);
  await updatePreferences(workspace, { themeMode: "dark" });
  await undoChange(workspace, change);
  expect(getDataset(workspace).payments).toEqual([]);
  expect(workspace.state.getState().preferences.themeMode).toBe("dark");
});
