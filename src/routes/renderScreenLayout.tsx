import type { ReactElement } from "react";

import { CrashBoundary } from "../components/feedback/CrashBoundary";

/** Confines a crash to its screen, so that the navigator keeps working. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <CrashBoundary>{children}</CrashBoundary>;
}
