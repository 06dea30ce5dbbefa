import { useTranslation } from "react-i18next";

import {
  deliverBackup,
  type ExportDestination,
  prepareBackup,
} from "../actions/backupExport";
import { MAX_BACKUP_MEGABYTES } from "../domain/backup/exportFile";
import { getFullName } from "../domain/students/studentQueries";
import { useFeedback } from "../provider/feedback";
import { useWorkspace } from "../provider/WorkspaceProvider";
import { useAction } from "./useAction";
import { useProgress } from "./useProgress";

export function useBackupExport() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showNotice, showPrompt, askConfirmation } = useFeedback();
  const runAction = useAction("export");
  const runWithProgress = useProgress();

  function confirmPhotoOmission(): Promise<boolean> {
    return askConfirmation({
      title: t("backup.overLimitTitle"),
      paragraphs: [
        t("backup.overLimitMessage", { megabytes: MAX_BACKUP_MEGABYTES }),
      ],
      confirmLabel: t("backup.omitPhotos"),
      variant: "primary",
    });
  }

  return (destination: ExportDestination) =>
    runAction(async () => {
      const backup = await runWithProgress(t("backup.exporting"), () =>
        prepareBackup(workspace, confirmPhotoOmission),
      );
      if (!backup) return;
      const fileName = await deliverBackup(
        workspace,
        backup.bytes,
        destination,
      );
      if (!fileName) return;
      showNotice(t("backup.exportNotice", { fileName }));
      if (backup.missingPhotoOwners.length > 0) {
        await showPrompt({
          title: t("backup.missingPhotosTitle"),
          paragraphs: [
            t("backup.missingPhotos", {
              names: backup.missingPhotoOwners.map(getFullName).join(", "),
            }),
          ],
        });
      }
    });
}
