import { useRef } from "react";
import type { View } from "react-native";

import { useFeedback } from "../provider/feedback";

/** Returns props that record the pressed control, so that a dialog can return focus to it. */
export function usePressTracking(onPress: () => void) {
  const { setPressedControl } = useFeedback();
  const ref = useRef<View>(null);
  return {
    ref,
    onPress() {
      setPressedControl(ref);
      onPress();
    },
  };
}
