import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "../../components/buttons/SegmentedControl";
import { getAxisMaximum } from "../../components/charts/axisScale";
import { LineChart } from "../../components/charts/LineChart";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/typography/AppText";
import { SectionTitle } from "../../components/typography/SectionTitle";
import { listWeeklyIncome } from "../../domain/earnings/earnings";
import { getMinorUnitScale } from "../../domain/money/currencies";
import { createAmountFormatter } from "../../domain/money/formatAmount";
import type { Records } from "../../domain/records/records";
import { useLocale } from "../../provider/LocaleProvider";
import { useMoney } from "../../provider/WorkspaceProvider";

const WEEK_COUNTS = [12, 26, 52];

export const WeeklyIncomeChart = memo(function WeeklyIncomeChart({
  records,
  lastDate,
}: {
  records: Records;
  lastDate: string;
}) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { currency, region, formatAmount } = useMoney();
  const formatAxisAmount = useMemo(
    () => createAmountFormatter(currency, region, 0),
    [currency, region],
  );
  const [weekCount, setWeekCount] = useState(12);
  const weeks = useMemo(
    () => listWeeklyIncome(records, lastDate, weekCount),
    [records, lastDate, weekCount],
  );

  // A touched point stays selected only until the series changes.
  const [selection, setSelection] = useState({ weeks, index: weekCount - 1 });
  const selectedIndex =
    selection.weeks === weeks ? selection.index : weekCount - 1;
  const selectedWeek = weeks[selectedIndex];

  const amounts = weeks.map((week) => week.amount);
  const axisMaximum = getAxisMaximum(
    Math.max(...amounts),
    getMinorUnitScale(currency),
  );
  const labelledIndexes = [0, weekCount / 2, weekCount - 1];
  const valueList = weeks
    .map(
      (week) =>
        `${formatDate(week.weekStartDate, "dayMonth")}: ${formatAmount(week.amount)}`,
    )
    .join("; ");

  return (
    <>
      <SectionTitle>{t("earnings.weeklyIncome")}</SectionTitle>
      <Card className="gap-3">
        {selectedWeek && (
          <View
            role="group"
            aria-label={t("earnings.selectedWeek")}
            className="flex-row flex-wrap items-center justify-between gap-x-3"
          >
            <AppText variant="secondary">
              {t("earnings.weekOf", {
                date: formatDate(selectedWeek.weekStartDate),
              })}
            </AppText>
            <AppText variant="strong">
              {formatAmount(selectedWeek.amount)}
            </AppText>
          </View>
        )}
        <LineChart
          values={amounts}
          axisMaximum={axisMaximum}
          yLabels={[axisMaximum, axisMaximum / 2, 0].map(formatAxisAmount)}
          xLabels={weeks
            .filter((_, index) => labelledIndexes.includes(index))
            .map((week) => formatDate(week.weekStartDate, "dayMonth"))}
          description={`${t("earnings.weeklyIncome")}. ${valueList}`}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelection({ weeks, index })}
        />
        <SegmentedControl
          label={t("earnings.chartSpan")}
          options={WEEK_COUNTS}
          getOptionLabel={(option) => t("earnings.weeks", { weeks: option })}
          value={weekCount}
          onChange={setWeekCount}
        />
      </Card>
    </>
  );
});
