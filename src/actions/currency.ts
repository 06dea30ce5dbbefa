import { planCurrencyChange } from "../domain/money/currencyChange";
import { writeChange } from "./commit";
import { runWithSafetyCopy } from "./safetyCopies";
import type { Workspace } from "./workspace";

export function changeCurrency(
  workspace: Workspace,
  currency: string,
): Promise<void> {
  return workspace.queue.runExclusive(() =>
    runWithSafetyCopy(workspace, "currencyChange", () =>
      writeChange(workspace, (records) =>
        planCurrencyChange(records, currency),
      ),
    ),
  );
}
