import type { Region } from "../locale/region";
import { isCurrencyCode } from "../money/currencies";
import type { Planner } from "../records/change";
import type { Dataset, Settings } from "../records/types";
import { FULL_VIEW_RANGE } from "../schedule/viewRange";

export function createInitialDataset({ currency, weekStart }: Region): Dataset {
  return {
    students: [],
    sessions: [],
    payments: [],
    adjustments: [],
    settings: {
      currency: currency && isCurrencyCode(currency) ? currency : "USD",
      weekStart,
      defaultDurationMin: 60,
    },
    viewRange: FULL_VIEW_RANGE,
  };
}

/** The currency is excluded because changing it rescales amounts: see planCurrencyChange. */
export function planSettingsChange(
  update: Partial<Omit<Settings, "currency">>,
): Planner {
  return ({ settings }) => ({
    settings: { before: settings, after: { ...settings, ...update } },
  });
}
