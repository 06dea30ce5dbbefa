import { useTranslation } from "react-i18next";

import { importBackup } from "../actions/backupImport";
import { countRecords } from "../domain/records/records";
import { useWorkspace } from "../provider/WorkspaceProvider";
import { useCountsLabel } from "./useCountsLabel";
import { useRestoreFlow } from "./useRestoreFlow";

/** The restore flow for an open workspace. */
export function useBackupImport(onImported?: () => void) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatCounts = useCountsLabel();

  return useRestoreFlow({
    describeCurrentData: () => [
      t("backup.currentSummary", {
        counts: formatCounts(countRecords(workspace.state.getState().records)),
      }),
      t("backup.replaceWarning"),
    ],
    async replaceData(backup) {
      await importBackup(workspace, backup);
      onImported?.();
    },
  });
}
