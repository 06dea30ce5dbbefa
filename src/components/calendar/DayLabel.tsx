import { memo } from "react";
import { View } from "react-native";

import { useToday } from "../../provider/ClockProvider";
import { useLocale } from "../../provider/LocaleProvider";
import { AppText } from "../typography/AppText";

// Seven labels share one row, which limits how far their text can scale.
const MAX_FONT_SCALE = 1.5;

const CIRCLE_STYLES = {
  today: { className: "bg-action", color: "onAction" },
  other: { className: "", color: "ink" },
} as const;

/** A weekday above its day of the month, circled if it is today. */
export const DayLabel = memo(function DayLabel({ date }: { date: string }) {
  const { formatDate } = useLocale();
  const { className, color } =
    CIRCLE_STYLES[date === useToday() ? "today" : "other"];
  return (
    <>
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, "shortWeekday")}
      </AppText>
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full px-1 ${className}`}
      >
        <AppText
          variant="strong"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </>
  );
});
