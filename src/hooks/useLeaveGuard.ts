import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useFeedback } from "../provider/feedback";
import { useAppNavigation } from "./useAppNavigation";

/** Returns a function that asks whether to discard unsaved changes. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();

  return (): Promise<boolean> =>
    askConfirmation({
      title: t("form.discardTitle"),
      paragraphs: [t("form.discardMessage")],
      confirmLabel: t("form.discard"),
      variant: "destructive",
      dismissLabel: t("form.keepEditing"),
    });
}

/**
 * Asks before the screen is left with unsaved changes. Returns the function
 * that leaves without asking, for use after a save or deletion.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isFinished.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (navigateAway: () => void = navigation.goBack) => {
    isFinished.current = true;
    if (navigation.isFocused()) navigateAway();
  };
}
