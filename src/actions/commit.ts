import { toLocalDateTime } from "../domain/dates/localDate";
import {
  applyChange,
  type Change,
  invertChange,
  isEmptyChange,
  type Planner,
} from "../domain/records/change";
import { COLLECTION_NAMES } from "../domain/records/constants";
import { RefusalError } from "../domain/records/refusalError";
import type { RecordStore } from "../interfaces/database";
import { trackUnexportedChange } from "./preferences";
import type { Workspace } from "./workspace";

function stageChange(store: RecordStore, change: Change): void {
  for (const name of COLLECTION_NAMES) {
    for (const { before, after } of change[name] ?? []) {
      if (after) store.save(name, after);
      else if (before) store.remove(before.id);
    }
  }
  if (change.settings?.after) store.save("settings", change.settings.after);
  if (change.viewRange?.after) store.save("viewRange", change.viewRange.after);
}

/** Plans, stores and publishes a change. The caller must hold `workspace.queue`. */
export async function writeChange<T extends Change>(
  workspace: Workspace,
  planChange: Planner<T>,
): Promise<T> {
  const { database, state, services } = workspace;
  const { records } = state.getState();
  const instant = services.system.getNow();
  const change = planChange(records, {
    now: toLocalDateTime(instant),
    timestamp: instant.toISOString(),
    createId: services.system.createId,
  });
  if (isEmptyChange(change)) return change;

  const updatedRecords = applyChange(records, change);
  await database.transaction(() => stageChange(database, change));
  await trackUnexportedChange(workspace);
  state.setState({ records: updatedRecords, lastChange: change });
  return change;
}

export function commitChange<T extends Change>(
  workspace: Workspace,
  planChange: Planner<T>,
): Promise<T> {
  return workspace.queue.runExclusive(() => writeChange(workspace, planChange));
}

/** Commits the inverse of `change`, which must be the latest change. */
export function undoChange(
  workspace: Workspace,
  change: Change,
): Promise<void> {
  return workspace.queue.runExclusive(async () => {
    if (workspace.state.getState().lastChange !== change)
      throw new RefusalError("undoExpired");
    await writeChange(workspace, () => invertChange(change));
  });
}
