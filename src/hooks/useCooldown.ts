import { useEffect, useState } from "react";

/** Longer than the interval of a double tap. */
const COOLDOWN_MS = 500;

/** Times the pause that keeps the second half of a double tap off a control that has just changed. */
export function useCooldown(startsOnMount = false) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsOnMount);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timeout = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
