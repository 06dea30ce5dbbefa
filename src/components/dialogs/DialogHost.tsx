import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Portal, ProgressBar } from "react-native-paper";
import { useStore } from "zustand";

import { useCooldown } from "../../hooks/useCooldown";
import { useReducedMotion } from "../../hooks/useReducedMotion";
import {
  type PendingPrompt,
  type Progress,
  useFeedback,
} from "../../provider/feedback";
import { Button } from "../buttons/Button";
import { AppText } from "../typography/AppText";
import { AppDialog } from "./AppDialog";

function PromptDialog({ prompt }: { prompt: PendingPrompt }) {
  const { t } = useTranslation();
  // A destructive button may appear under the finger that opened the dialog.
  const { isCoolingDown } = useCooldown(true);
  const { title, paragraphs = [], choices = [], resolve } = prompt;
  const hasChoices = choices.length > 0;
  const dismissLabel =
    prompt.dismissLabel ?? t(hasChoices ? "common.cancel" : "common.ok");
  return (
    <AppDialog title={title} onDismiss={() => resolve()}>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
      <View className="mt-1 gap-2">
        {choices.map(({ label, value, variant }) => (
          <Button
            key={value}
            label={label}
            variant={variant}
            disabled={variant === "destructive" && isCoolingDown}
            onPress={() => resolve(value)}
          />
        ))}
        <Button
          label={dismissLabel}
          variant={hasChoices ? "plain" : "secondary"}
          onPress={() => resolve()}
        />
      </View>
    </AppDialog>
  );
}

function ProgressDialog({ label, fraction }: Progress) {
  const isMotionReduced = useReducedMotion();
  return (
    <AppDialog title={label}>
      <View className="h-1">
        <ProgressBar
          aria-label={label}
          animatedValue={fraction}
          indeterminate={fraction === undefined && !isMotionReduced}
        />
      </View>
    </AppDialog>
  );
}

/** Renders dialogs above `children`, and hides `children` from screen readers while one is open. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { dialogIds, progress, prompt } = useStore(useFeedback().state);
  return (
    <Portal.Host>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={dialogIds.length > 0}
      >
        {children}
      </View>
      {progress && <ProgressDialog {...progress} />}
      {prompt && <PromptDialog key={prompt.title} prompt={prompt} />}
    </Portal.Host>
  );
}
