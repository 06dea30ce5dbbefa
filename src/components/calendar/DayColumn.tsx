import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, Pressable, View } from "react-native";

import type { Session } from "../../domain/records/types";
import type { TimetableBlock } from "../../domain/schedule/timetable";
import { useLocale } from "../../provider/LocaleProvider";
import {
  BLOCK_GAP,
  getMinuteOffset,
  getSlotTime,
  type TimeAxis,
} from "./gridGeometry";
import { type BlockLabels, SessionBlock } from "./SessionBlock";

export interface GridHandlers {
  getBlockLabels: (session: Session) => BlockLabels;
  onSessionPress: (session: Session) => void;
  onSlotPress: (date: string, startTime: string) => void;
}

interface DayColumnProps extends GridHandlers {
  date: string;
  blocks: readonly TimetableBlock[];
  width: number;
  axis: TimeAxis;
}

export function DayColumn({
  date,
  blocks,
  width,
  axis,
  getBlockLabels,
  onSessionPress,
  onSlotPress,
}: DayColumnProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const slotsRef = useRef<View>(null);

  function handleSlotPress(event: GestureResponderEvent) {
    // A press from a keyboard or screen reader may have no position; it selects the first slot.
    const { pageY = 0 } = event.nativeEvent;
    slotsRef.current?.measure((_x, _y, _width, _height, _pageX, columnPageY) =>
      onSlotPress(date, getSlotTime(axis, pageY - columnPageY)),
    );
  }

  return (
    <View style={{ width }}>
      <Pressable
        ref={slotsRef}
        role="button"
        aria-label={t("attendance.emptySlot", {
          day: formatDate(date, "longDay"),
        })}
        className="flex-1 border-l border-line active:bg-line"
        onPress={handleSlotPress}
      />
      {blocks.map(
        ({ session, startMinute, endMinute, laneIndex, laneCount }, index) => {
          const top = getMinuteOffset(axis, startMinute);
          const laneWidth = width / laneCount;
          return (
            // Keyed by index, so that a change of week updates the mounted blocks.
            <SessionBlock
              key={index}
              status={session.status}
              top={top + BLOCK_GAP / 2}
              height={getMinuteOffset(axis, endMinute) - top - BLOCK_GAP}
              left={laneIndex * laneWidth + BLOCK_GAP}
              width={laneWidth - BLOCK_GAP}
              onPress={() => onSessionPress(session)}
              {...getBlockLabels(session)}
            />
          );
        },
      )}
    </View>
  );
}
