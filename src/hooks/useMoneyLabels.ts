import { useTranslation } from "react-i18next";

import type { Rate } from "../domain/billing/rates";
import { useMoney } from "../provider/WorkspaceProvider";

export function useMoneyLabels() {
  const { t } = useTranslation();
  const { formatAmount } = useMoney();

  return {
    formatRate: ({ amount, unit }: Rate) =>
      amount === 0
        ? t("rate.none")
        : t(`rate.${unit}`, { amount: formatAmount(amount) }),

    /** Returns "$90.00 due", "$90.00 credit" or "Paid up". */
    formatBalance(balance: number, format = formatAmount): string {
      if (balance === 0) return t("balance.paidUp");
      return `${format(Math.abs(balance))} ${t(balance > 0 ? "balance.due" : "balance.credit")}`;
    },
  };
}
