import type { RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";
import { createStore } from "zustand/vanilla";

import { createRequiredContext } from "./createRequiredContext";

const NOTICE_TIMEOUT_MS = 6000;
const UNDO_TIMEOUT_MS = 15_000;

interface Notice {
  message: string;
  onUndo?: () => Promise<void>;
}

export interface PromptChoice<T extends string> {
  label: string;
  value: T;
  variant?: "primary" | "secondary" | "destructive";
}

interface Prompt<T extends string> {
  title: string;
  paragraphs?: string[];
  choices?: PromptChoice<T>[];
  /** Defaults to "Cancel", or to "OK" if there are no choices. */
  dismissLabel?: string;
}

interface Confirmation extends Omit<Prompt<never>, "choices"> {
  confirmLabel: string;
  variant: "primary" | "destructive";
}

export interface PendingPrompt extends Prompt<string> {
  resolve: (value?: string) => void;
}

export interface Progress {
  label: string;
  /** From 0 to 1; absent if unknown. */
  fraction?: number;
}

interface FeedbackState {
  notice?: Notice;
  prompt?: PendingPrompt;
  progress?: Progress;
  /** Ids of the open dialogs, topmost last. */
  dialogIds: string[];
}

/** Creates the app-wide state of notices, prompts and progress. */
export function createFeedback() {
  const state = createStore<FeedbackState>(() => ({ dialogIds: [] }));
  let pressedControl: RefObject<View | null> | undefined;
  let noticeTimeout: ReturnType<typeof setTimeout> | undefined;

  const dismissNotice = () => state.setState({ notice: undefined });

  /** Resolves to the value of the chosen button, or undefined if the dialog is dismissed. */
  function showPrompt<const T extends string>(
    prompt: Prompt<T>,
  ): Promise<T | undefined> {
    state.getState().prompt?.resolve();
    return new Promise((resolvePromise) => {
      function resolve(value?: string) {
        state.setState({ prompt: undefined });
        resolvePromise(
          prompt.choices?.find((choice) => choice.value === value)?.value,
        );
      }
      state.setState({ prompt: { ...prompt, resolve } });
    });
  }

  return {
    state,

    showNotice(message: string, onUndo?: () => Promise<void>): void {
      state.setState({ notice: { message, onUndo } });
      clearTimeout(noticeTimeout);
      noticeTimeout = setTimeout(
        dismissNotice,
        onUndo ? UNDO_TIMEOUT_MS : NOTICE_TIMEOUT_MS,
      );
      AccessibilityInfo.announceForAccessibility(message);
    },

    dismissNotice,

    showPrompt,

    async askConfirmation({
      confirmLabel,
      variant,
      ...prompt
    }: Confirmation): Promise<boolean> {
      const answer = await showPrompt({
        ...prompt,
        choices: [{ label: confirmLabel, value: "confirm", variant }],
      });
      return answer === "confirm";
    },

    setProgress: (progress?: Progress) => state.setState({ progress }),

    /** Returns the function that unregisters the dialog. */
    registerDialog(id: string): () => void {
      state.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, id] }));
      return () =>
        state.setState(({ dialogIds }) => ({
          dialogIds: dialogIds.filter((other) => other !== id),
        }));
    },

    /** A closing dialog returns accessibility focus to the control that opened it. */
    setPressedControl(control: RefObject<View | null>): void {
      if (state.getState().dialogIds.length === 0) pressedControl = control;
    },

    getPressedControl: () => pressedControl?.current,
  };
}

export const [FeedbackContext, useFeedback] =
  createRequiredContext<ReturnType<typeof createFeedback>>("FeedbackContext");
