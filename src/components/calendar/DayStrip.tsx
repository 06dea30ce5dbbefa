import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../provider/LocaleProvider";
import { Touchable } from "../buttons/Touchable";
import { DayLabel } from "./DayLabel";

interface DayStripProps {
  dates: readonly string[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ dates, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  return (
    <View
      role="radiogroup"
      aria-label={t("attendance.daysOfWeek")}
      className="w-full max-w-content flex-row self-center px-1 pb-2"
    >
      {dates.map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          aria-label={formatDate(date, "longDay")}
          className={`flex-1 items-center rounded-card border py-1 ${date === selectedDate ? "border-outline bg-card" : "border-page"}`}
          onPress={() => onSelect(date)}
        >
          <DayLabel date={date} />
        </Touchable>
      ))}
    </View>
  );
}
