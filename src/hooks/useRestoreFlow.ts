import { useTranslation } from "react-i18next";

import { pickBackupFile } from "../actions/backupImport";
import {
  type BackupProblem,
  InvalidBackupError,
} from "../domain/backup/invalidBackupError";
import { parseBackup, type ParsedBackup } from "../domain/backup/parseBackup";
import { getFullName } from "../domain/students/studentQueries";
import { useFeedback } from "../provider/feedback";
import { useServices } from "../provider/servicesContext";
import { useAction } from "./useAction";
import { useCountsLabel } from "./useCountsLabel";
import { useDateLabels } from "./useDateLabels";
import { useProgress } from "./useProgress";
import { useValidationMessage } from "./useValidationMessage";

interface RestoreTarget {
  /** Returns paragraphs about the data that the backup would replace. */
  describeCurrentData: () => string[];
  replaceData: (backup: ParsedBackup) => Promise<void>;
}

/** Resolves to a backup's bytes, or undefined if the user cancelled. */
type BackupReader = () => Promise<Uint8Array | undefined>;

/** Returns a function that reads a backup (by default from the file picker), validates it, asks, and restores it. */
export function useRestoreFlow({
  describeCurrentData,
  replaceData,
}: RestoreTarget) {
  const { t } = useTranslation();
  const services = useServices();
  const { showNotice, showPrompt, askConfirmation } = useFeedback();
  const { formatInstant } = useDateLabels();
  const formatCounts = useCountsLabel();
  const getValidationMessage = useValidationMessage();
  const runAction = useAction("import");
  const runWithProgress = useProgress();

  function describeProblem(problem: BackupProblem): string {
    if (problem.kind === "field")
      return `${problem.path}: ${getValidationMessage(problem.code)}`;
    if (problem.kind === "version")
      return t("backup.problem.version", { version: problem.version });
    return t(`backup.problem.${problem.kind}`);
  }

  async function validateBackup(
    bytes: Uint8Array,
  ): Promise<ParsedBackup | undefined> {
    try {
      return await runWithProgress(t("backup.checking"), (onProgress) =>
        parseBackup(bytes, { createId: services.system.createId, onProgress }),
      );
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      await showPrompt({
        title: t("backup.invalid"),
        paragraphs: [describeProblem(error.problem)],
      });
      return undefined;
    }
  }

  function confirmReplacement({
    exportedAt,
    dataset,
    damagedPhotoOwners,
  }: ParsedBackup): Promise<boolean> {
    const counts = formatCounts({
      students: dataset.students.length,
      sessions: dataset.sessions.length,
      payments: dataset.payments.length,
    });
    const paragraphs = [
      t("backup.fileSummary", {
        date: formatInstant(new Date(exportedAt)),
        counts,
      }),
      ...describeCurrentData(),
    ];
    if (damagedPhotoOwners.length > 0) {
      paragraphs.push(
        t("backup.damagedPhotos", {
          names: damagedPhotoOwners.map(getFullName).join(", "),
        }),
      );
    }
    return askConfirmation({
      title: t("backup.confirmTitle"),
      paragraphs,
      confirmLabel: t("backup.replaceAll"),
      variant: "destructive",
    });
  }

  return (readBackup: BackupReader = () => pickBackupFile(services)) =>
    runAction(async () => {
      const backup = await readBackup().then(
        (bytes) => bytes && validateBackup(bytes),
      );
      if (!backup || !(await confirmReplacement(backup))) return;
      await runWithProgress(t("backup.importing"), () => replaceData(backup));
      showNotice(t("backup.imported"));
    });
}
