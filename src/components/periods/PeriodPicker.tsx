import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Period, PeriodKind } from "../../hooks/usePeriod";
import { SegmentedControl } from "../buttons/SegmentedControl";
import { DateRangeInput } from "../inputs/DateRangeInput";
import { PeriodStepper } from "./PeriodStepper";

interface PeriodPickerProps {
  period: Period;
  /** The kinds to switch between. Without them the period keeps its kind. */
  kinds?: readonly PeriodKind[];
}

export function PeriodPicker({ period, kinds }: PeriodPickerProps) {
  const { t } = useTranslation();
  const { kind } = period;
  return (
    <View className={kind === "custom" ? "gap-3" : "gap-1"}>
      {kinds && (
        <SegmentedControl
          label={t("period.label")}
          options={kinds}
          getOptionLabel={(option) => t(`period.${option}`)}
          value={kind}
          onChange={period.setKind}
        />
      )}
      {kind === "custom" && (
        <DateRangeInput value={period.range} onChange={period.setCustomRange} />
      )}
      {kind !== "custom" && kind !== "all" && (
        <PeriodStepper
          unit={kind}
          label={period.shortLabel}
          onStep={(direction) => period.shiftBy(kind, direction)}
          onToday={period.resetToToday}
        />
      )}
    </View>
  );
}
