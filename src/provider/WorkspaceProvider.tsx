import { type ReactNode, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import type { Workspace } from "../actions/workspace";
import type { AmountContext } from "../domain/forms/fields";
import {
  createAmountFormatter,
  formatPlainAmount,
} from "../domain/money/formatAmount";
import { createRequiredContext } from "./createRequiredContext";
import { useFeedback } from "./feedback";
import { useLocale } from "./LocaleProvider";

export interface Money extends AmountContext {
  formatAmount: (amount: number) => string;
  /** Returns the text of an amount input; empty if `amount` is absent. */
  toInputText: (amount?: number) => string;
}

const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>("WorkspaceContext");
const [MoneyContext, useMoney] = createRequiredContext<Money>("MoneyContext");

export { useMoney, useWorkspace };

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}) {
  const feedback = useFeedback();
  const { region } = useLocale();
  const currency = useStore(
    workspace.state,
    (state) => state.records.settings.currency,
  );

  const money = useMemo<Money>(
    () => ({
      currency,
      region,
      formatAmount: createAmountFormatter(currency, region),
      toInputText: (amount) =>
        amount === undefined ? "" : formatPlainAmount(amount, currency, region),
    }),
    [currency, region],
  );

  // A later change or an import ends the offer to undo.
  useEffect(
    () =>
      workspace.state.subscribe((state, previousState) => {
        const offersUndo =
          feedback.state.getState().notice?.onUndo !== undefined;
        if (offersUndo && state.lastChange !== previousState.lastChange)
          feedback.dismissNotice();
      }),
    [workspace, feedback],
  );

  return (
    <WorkspaceContext value={workspace}>
      <MoneyContext value={money}>{children}</MoneyContext>
    </WorkspaceContext>
  );
}
