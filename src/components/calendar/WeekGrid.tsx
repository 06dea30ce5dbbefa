import { useEffect, useRef, useState } from "react";
import { Animated, ScrollView, useWindowDimensions, View } from "react-native";

import { sumBy } from "../../domain/money/arithmetic";
import type { Timetable } from "../../domain/schedule/timetable";
import type { Direction } from "../../domain/schedule/viewRange";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useToday } from "../../provider/ClockProvider";
import { DayColumn, type GridHandlers } from "./DayColumn";
import { DayLabel } from "./DayLabel";
import { ElapsedShading, NowLine } from "./ElapsedTime";
import { calculateGridGeometry, getGridHeight } from "./gridGeometry";
import { HourGutter, HourLines } from "./HourAxis";
import { SwipeArea } from "./SwipeArea";

interface WeekGridProps extends GridHandlers {
  timetable: Timetable;
  onSwipe: (direction: Direction) => void;
}

/** Moves the day headings with the columns, on the UI thread. */
function createHeadingSync() {
  const scrollX = new Animated.Value(0);
  return {
    handleScroll: Animated.event(
      [{ nativeEvent: { contentOffset: { x: scrollX } } }],
      { useNativeDriver: true },
    ),
    headingStyle: {
      flexDirection: "row",
      transform: [{ translateX: Animated.multiply(scrollX, -1) }],
    } as const,
  };
}

export function WeekGrid({ timetable, onSwipe, ...handlers }: WeekGridProps) {
  const { fontScale } = useWindowDimensions();
  const viewportWidth = useContentWidth();
  const today = useToday();
  const [{ handleScroll, headingStyle }] = useState(createHeadingSync);
  const [hasLayout, setHasLayout] = useState(false);
  const columnsRef = useRef<ScrollView>(null);

  const { gutterWidth, columnWidths, scrollsHorizontally, ...axis } =
    calculateGridGeometry(timetable, viewportWidth, fontScale);
  const columns = timetable.days.map(({ date, blocks }, index) => ({
    date,
    blocks,
    width: columnWidths[index] ?? 0,
  }));

  // The current week opens with today's column in view, any other week at its first day.
  const includesToday = columns.some(({ date }) => date === today);
  const todayRight =
    gutterWidth +
    sumBy(columns, ({ date, width }) => (date <= today ? width : 0));
  const initialScrollX = includesToday
    ? Math.max(0, todayRight - viewportWidth)
    : 0;
  useEffect(() => {
    if (hasLayout)
      columnsRef.current?.scrollTo({ x: initialScrollX, animated: false });
  }, [hasLayout, initialScrollX]);

  return (
    <View className="flex-1">
      <SwipeArea onSwipe={onSwipe}>
        <View className="overflow-hidden" style={{ marginLeft: gutterWidth }}>
          <Animated.View style={headingStyle}>
            {columns.map(({ date, width }, index) => (
              <View
                key={index}
                testID="day-heading"
                className="items-center border-l border-line pb-1"
                style={{ width }}
              >
                <DayLabel date={date} />
              </View>
            ))}
          </Animated.View>
        </View>
      </SwipeArea>
      {/* Where the columns scroll, only the headings take a swipe. */}
      <SwipeArea
        className="flex-1"
        isEnabled={!scrollsHorizontally}
        onSwipe={onSwipe}
      >
        <ScrollView contentContainerClassName="flex-row">
          <HourGutter width={gutterWidth} {...axis} />
          <Animated.ScrollView
            ref={columnsRef}
            testID="day-columns"
            horizontal
            scrollEnabled={scrollsHorizontally}
            bounces={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            onContentSizeChange={() => setHasLayout(true)}
          >
            <View className="flex-row" style={{ height: getGridHeight(axis) }}>
              <ElapsedShading columns={columns} axis={axis} />
              <HourLines {...axis} />
              {columns.map((column, index) => (
                <DayColumn key={index} axis={axis} {...column} {...handlers} />
              ))}
              <NowLine columns={columns} axis={axis} />
            </View>
          </Animated.ScrollView>
        </ScrollView>
      </SwipeArea>
    </View>
  );
}
