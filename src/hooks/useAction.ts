import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useRef } from "react";
import { useTranslation } from "react-i18next";

import { MAX_BACKUP_MEGABYTES } from "../domain/backup/exportFile";
import { MAX_ACTIVE_STUDENTS } from "../domain/records/constants";
import { RefusalError } from "../domain/records/refusalError";
import { useFeedback } from "../provider/feedback";
import type { en } from "../translations/en";

type FailureKind = keyof typeof en.failure;

/** Returns a function that tells the user why an action was refused or failed. */
export function useErrorReporter() {
  const { t } = useTranslation();
  const { showPrompt } = useFeedback();

  return useCallback(
    (error: unknown, failureKind: FailureKind = "save") => {
      if (error instanceof RefusalError) {
        const limits = {
          studentLimit: MAX_ACTIVE_STUDENTS,
          megabytes: MAX_BACKUP_MEGABYTES,
        };
        void showPrompt({
          title: t(`refusal.${error.code}.title`),
          paragraphs: [t(`refusal.${error.code}.message`, limits)],
        });
        return;
      }
      console.warn(`Action of kind "${failureKind}" failed:`, error);
      void showPrompt({
        title: t(`failure.${failureKind}.title`),
        paragraphs: [t(`failure.${failureKind}.message`)],
      });
    },
    [showPrompt, t],
  );
}

/** Returns a runner that reports errors and ignores calls while an earlier task is pending. */
export function useAction(failureKind?: FailureKind) {
  const reportError = useErrorReporter();
  const navigation = useContext(NavigationContext);
  const isPending = useRef(false);

  return useCallback(
    (task: () => Promise<unknown>): void => {
      // A saved form stays mounted, unfocused, until its closing transition ends.
      if (isPending.current || navigation?.isFocused() === false) return;
      isPending.current = true;
      void task()
        .catch((error: unknown) => reportError(error, failureKind))
        .finally(() => {
          isPending.current = false;
        });
    },
    [navigation, reportError, failureKind],
  );
}
