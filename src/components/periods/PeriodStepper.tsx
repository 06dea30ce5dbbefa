import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PeriodUnit } from "../../domain/dates/periods";
import type { Direction } from "../../domain/schedule/viewRange";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../typography/AppText";

interface PeriodStepperProps {
  unit: PeriodUnit | "day";
  label: string;
  onStep: (direction: Direction) => void;
  onToday: () => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodStepper({
  unit,
  label,
  onStep,
  onToday,
  hasPrevious = true,
  hasNext = true,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t(`period.previous.${unit}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 flex-row items-center justify-center pr-3">
        <IconButton
          icon="calendar-today"
          label={t("period.today")}
          onPress={onToday}
        />
        <AppText variant="strong" aria-live="polite" className="shrink">
          {label}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t(`period.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
