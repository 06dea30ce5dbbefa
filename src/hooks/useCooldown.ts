import { useEffect, useState } from "react";

export const DOUBLE_TAP_WINDOW_MS = 500;

/** Times the pause that keeps the second half of a double tap off a control that has just changed. */
export function useCooldown(startsOnMount = false) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsOnMount);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timeout = setTimeout(
      () => setIsCoolingDown(false),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timeout);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
