import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { commitChange, undoChange } from "../actions/commit";
import {
  type Change,
  isEmptyChange,
  type Planner,
} from "../domain/records/change";
import { useFeedback } from "../provider/feedback";
import { useWorkspace } from "../provider/WorkspaceProvider";

/** Returns a function that commits a change and, given `describeChange`, shows a notice with Undo. */
export function useCommit() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showNotice } = useFeedback();

  return useCallback(
    async <T extends Change>(
      planChange: Planner<T>,
      describeChange?: (change: T) => string,
    ): Promise<void> => {
      const change = await commitChange(workspace, planChange);
      if (!describeChange) return;

      async function handleUndo() {
        await undoChange(workspace, change);
        showNotice(t("common.undone"));
      }
      showNotice(
        describeChange(change),
        isEmptyChange(change) ? undefined : handleUndo,
      );
    },
    [workspace, showNotice, t],
  );
}
