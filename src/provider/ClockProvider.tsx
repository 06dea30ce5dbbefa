import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from "react";

import { type LocalDateTime, toLocalDateTime } from "../domain/dates/localDate";
import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./servicesContext";
import { useAppResume } from "./useAppResume";

const MILLISECONDS_PER_MINUTE = 60_000;

// Two contexts, so that a component which needs only the date renders once a day.
const [TodayContext, useToday] = createRequiredContext<string>("TodayContext");
const [NowContext, useNow] = createRequiredContext<LocalDateTime>("NowContext");

export { useNow, useToday };

/** Reads the wall clock at the start of each minute and when the app resumes. */
export function ClockProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const [instant, setInstant] = useState(system.getNow);
  const readClock = useCallback(() => setInstant(system.getNow()), [system]);

  useAppResume(readClock);
  useEffect(() => {
    const delay =
      MILLISECONDS_PER_MINUTE - (instant.getTime() % MILLISECONDS_PER_MINUTE);
    const timeout = setTimeout(readClock, delay);
    return () => clearTimeout(timeout);
  }, [instant, readClock]);

  const now = useMemo(() => toLocalDateTime(instant), [instant]);
  return (
    <TodayContext value={now.date}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}
