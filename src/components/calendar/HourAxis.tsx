import { memo } from "react";
import { View } from "react-native";

import { MINUTES_PER_HOUR, toTime } from "../../domain/dates/localDate";
import { useLocale } from "../../provider/LocaleProvider";
import { AppText } from "../typography/AppText";
import type { TimeAxis } from "./gridGeometry";

function listHours({ firstHour, endHour }: TimeAxis): number[] {
  return Array.from(
    { length: endHour - firstHour },
    (_, index) => firstHour + index,
  );
}

export const HourGutter = memo(function HourGutter({
  width,
  ...axis
}: TimeAxis & { width: number }) {
  const { formatTime } = useLocale();
  return (
    <View aria-hidden className="pr-1" style={{ width }}>
      {listHours(axis).map((hour) => (
        <AppText
          key={hour}
          variant="caption"
          color="muted"
          align="right"
          style={{ height: axis.hourHeight }}
        >
          {formatTime(toTime(hour * MINUTES_PER_HOUR), "hour")}
        </AppText>
      ))}
    </View>
  );
});

export const HourLines = memo(function HourLines(axis: TimeAxis) {
  return (
    <View className="absolute left-0 right-0 top-0">
      {listHours(axis).map((hour) => (
        <View
          key={hour}
          className="border-t border-line opacity-50"
          style={{ height: axis.hourHeight }}
        />
      ))}
    </View>
  );
});
