import { useTranslation } from "react-i18next";

import { changeCurrency } from "../../actions/currency";
import { getMinorUnitScale } from "../../domain/money/currencies";
import { listRoundingDifferences } from "../../domain/money/currencyChange";
import { createAmountFormatter } from "../../domain/money/formatAmount";
import { getFullName } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useProgress } from "../../hooks/useProgress";
import { useRecords } from "../../hooks/useRecords";
import { useFeedback } from "../../provider/feedback";
import { useMoney, useWorkspace } from "../../provider/WorkspaceProvider";

const EXAMPLE_MAJOR_UNITS = 40;

export function useCurrencyChange() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const records = useRecords();
  const { region } = useMoney();
  const { formatBalance } = useMoneyLabels();
  const { askConfirmation } = useFeedback();
  const runAction = useAction();
  const runWithProgress = useProgress();

  const formatExample = (currency: string) =>
    createAmountFormatter(
      currency,
      region,
    )(EXAMPLE_MAJOR_UNITS * getMinorUnitScale(currency));

  function confirmChange(currency: string): Promise<boolean> {
    const formatNewAmount = createAmountFormatter(currency, region);
    const differences = listRoundingDifferences(records, currency).map(
      ({ student, before, after }) =>
        `${getFullName(student)}: ${formatBalance(before)} → ${formatBalance(after, formatNewAmount)}`,
    );
    return askConfirmation({
      title: t("settings.currencyTitle", { currency }),
      paragraphs: [
        t("settings.currencyMessage", {
          before: formatExample(records.settings.currency),
          after: formatExample(currency),
        }),
        differences.length > 0
          ? [t("settings.currencyRounding"), ...differences].join("\n")
          : t("settings.currencyNoRounding"),
      ],
      confirmLabel: t("settings.changeCurrency"),
      variant: "primary",
    });
  }

  return (currency: string) =>
    runAction(async () => {
      if (records.students.size > 0 && !(await confirmChange(currency))) return;
      await runWithProgress(t("safetyCopies.writing"), () =>
        changeCurrency(workspace, currency),
      );
    });
}
