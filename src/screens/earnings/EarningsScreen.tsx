import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { PeriodPicker } from "../../components/periods/PeriodPicker";
import { PERIOD_UNITS } from "../../domain/dates/periods";
import {
  calculateEarnings,
  getChartEndDate,
} from "../../domain/earnings/earnings";
import { usePeriod } from "../../hooks/usePeriod";
import { useRecords } from "../../hooks/useRecords";
import { useTwoPaneLayout } from "../../hooks/useTwoPaneLayout";
import { useToday } from "../../provider/ClockProvider";
import { EarningsTotals } from "./EarningsTotals";
import { StudentRanking } from "./StudentRanking";
import { WeeklyIncomeChart } from "./WeeklyIncomeChart";

export function EarningsScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const period = usePeriod("week");
  const today = useToday();
  const hasTwoPanes = useTwoPaneLayout();
  const earnings = calculateEarnings(records, period.range);
  const paneClass = hasTwoPanes ? "flex-1 gap-2" : "gap-2";

  return (
    <Screen isTab title={t("tabs.Earnings")}>
      <ScrollContent isFullWidth={hasTwoPanes}>
        <View className="gap-2">
          <PeriodPicker period={period} kinds={PERIOD_UNITS} />
          <EarningsTotals earnings={earnings} />
        </View>
        <View className={hasTwoPanes ? "flex-row gap-4" : "gap-4"}>
          <View className={paneClass}>
            <WeeklyIncomeChart
              records={records}
              lastDate={getChartEndDate(period.range, today)}
            />
          </View>
          <View className={paneClass}>
            <StudentRanking ranking={earnings.ranking} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
