import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useState, useSyncExternalStore } from "react";

import type { WorkspaceState } from "../actions/workspace";
import { useWorkspace } from "../provider/WorkspaceProvider";

/** Selects from the workspace. A covered screen skips updates and catches up when it regains focus. */
function useWorkspaceState<T>(select: (state: WorkspaceState) => T): T {
  const { state } = useWorkspace();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", notify);
      const unsubscribe = state.subscribe(() => {
        if (!navigation || navigation.isFocused()) notify();
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [state, navigation],
  );

  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

export const useRecords = () => useWorkspaceState((state) => state.records);
export const useSettings = () =>
  useWorkspaceState((state) => state.records.settings);
export const usePreferences = () =>
  useWorkspaceState((state) => state.preferences);
export const useStudents = () =>
  useWorkspaceState((state) => state.records.students);

/** Returns the records as of the first render: a form keeps showing the record that it edits or deletes. */
export function useInitialRecords() {
  const { state } = useWorkspace();
  const [records] = useState(state.getState().records);
  return records;
}
