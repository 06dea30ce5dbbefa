import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef } from "react";

import { DOUBLE_TAP_WINDOW_MS } from "../../hooks/useCooldown";
import { useReducedMotion } from "../../hooks/useReducedMotion";

/** Returns a list ref, and a function that scrolls just far enough to show the bottom of a row. */
export function useRowReveal<T>() {
  const listRef = useRef<FlashListRef<T>>(null);
  const isMotionReduced = useReducedMotion();

  const revealRow = useCallback(
    (rowIndex: number) => {
      // Scrolling at once would move another button under the second half of a double tap.
      setTimeout(() => {
        const list = listRef.current;
        const row = list?.getLayout(rowIndex);
        if (!list || !row) return;
        const offset = row.y + row.height - list.getWindowSize().height;
        if (offset > list.getAbsoluteLastScrollOffset())
          list.scrollToOffset({ offset, animated: !isMotionReduced });
      }, DOUBLE_TAP_WINDOW_MS);
    },
    [isMotionReduced],
  );

  return { listRef, revealRow };
}
