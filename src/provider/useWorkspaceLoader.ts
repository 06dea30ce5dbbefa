import { useCallback, useEffect, useState, useSyncExternalStore } from "react";

import { openWorkspace, type Workspace } from "../actions/workspace";
import { DEFAULT_PREFERENCES } from "../domain/settings/preferences";
import type { Services } from "../interfaces/services";

type LoadResult =
  | { status: "loading" }
  | { status: "ready"; workspace: Workspace }
  | { status: "failed"; error: unknown };

/** Opens the workspace once, and again each time `reloadWorkspace` is called after a failure. */
export function useWorkspaceLoader(services: Services) {
  const [result, setResult] = useState<LoadResult>({ status: "loading" });

  const reloadWorkspace = useCallback(
    () =>
      openWorkspace(services).then(
        (workspace) => setResult({ status: "ready", workspace }),
        (error: unknown) => setResult({ status: "failed", error }),
      ),
    [services],
  );

  useEffect(() => {
    if (result.status === "loading") void reloadWorkspace();
    else services.system.hideSplashScreen();
  }, [result.status, reloadWorkspace, services]);

  const state = result.status === "ready" ? result.workspace.state : undefined;
  const subscribe = useCallback(
    (listener: () => void) => state?.subscribe(listener) ?? (() => {}),
    [state],
  );
  const getPreferences = () =>
    state?.getState().preferences ?? DEFAULT_PREFERENCES;
  const themeMode = useSyncExternalStore(
    subscribe,
    () => getPreferences().themeMode,
  );
  const language = useSyncExternalStore(
    subscribe,
    () => getPreferences().language,
  );

  return { result, reloadWorkspace, themeMode, language };
}
