import { View } from "react-native";

import { toMinutes } from "../../domain/dates/localDate";
import { sumBy } from "../../domain/money/arithmetic";
import { useNow } from "../../provider/ClockProvider";
import { getGridHeight, getMinuteOffset, type TimeAxis } from "./gridGeometry";

interface ElapsedTimeProps {
  columns: readonly { date: string; width: number }[];
  axis: TimeAxis;
}

function useNowPosition({ columns, axis }: ElapsedTimeProps) {
  const now = useNow();
  return {
    left: sumBy(columns, ({ date, width }) => (date < now.date ? width : 0)),
    width: columns.find(({ date }) => date === now.date)?.width ?? 0,
    top: getMinuteOffset(axis, toMinutes(now.time)),
  };
}

/** Shades the past days and the elapsed part of today. */
export function ElapsedShading(props: ElapsedTimeProps) {
  const { left, width, top } = useNowPosition(props);
  const height = Math.max(0, Math.min(top, getGridHeight(props.axis)));
  return (
    <>
      <View
        className="absolute bottom-0 left-0 top-0 bg-past"
        style={{ width: left }}
      />
      <View
        className="absolute top-0 bg-past"
        style={{ left, width, height }}
      />
    </>
  );
}

export function NowLine(props: ElapsedTimeProps) {
  const position = useNowPosition(props);
  if (
    position.width === 0 ||
    position.top < 0 ||
    position.top > getGridHeight(props.axis)
  )
    return null;
  return (
    <View
      className="pointer-events-none absolute h-0.5 bg-action"
      style={position}
    />
  );
}
