import { toLocalDate } from "../domain/dates/localDate";
import type { Preferences } from "../domain/settings/preferences";
import { ignoreFailure } from "./fileOperations";
import type { Workspace } from "./workspace";

/** The caller must hold `workspace.queue`. */
async function writePreferences(
  workspace: Workspace,
  update: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...workspace.state.getState().preferences, ...update };
  await workspace.database.savePreferences(preferences);
  workspace.state.setState({ preferences });
}

export function updatePreferences(
  workspace: Workspace,
  update: Partial<Preferences>,
): Promise<void> {
  return workspace.queue.runExclusive(() =>
    writePreferences(workspace, update),
  );
}

/** Dates the first change since the last export. The caller must hold `workspace.queue`. */
export async function trackUnexportedChange(
  workspace: Workspace,
): Promise<void> {
  if (workspace.state.getState().preferences.unexportedSince) return;
  const unexportedSince = toLocalDate(workspace.services.system.getNow());
  await ignoreFailure(writePreferences(workspace, { unexportedSince }));
}
