import { useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { usePalette } from "../../provider/AppearanceProvider";
import { AppText } from "../typography/AppText";

const PLOT_HEIGHT = 160;
/** Keeps the marker inside the SVG and centres the outer grid lines on their labels. */
const PLOT_INSET = 8;

interface LineChartProps {
  /** At least two values, from 0 to `axisMaximum`. */
  values: readonly number[];
  axisMaximum: number;
  /** Evenly spaced, from top to bottom. */
  yLabels: readonly string[];
  /** Evenly spaced, from the first value to the last. */
  xLabels: readonly string[];
  /** The chart's text equivalent. */
  description: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function AxisLabels({ labels }: { labels: readonly string[] }) {
  return labels.map((label, index) => (
    <AppText
      key={index}
      variant="caption"
      color="muted"
      align="right"
      maxFontSizeMultiplier={1.5}
    >
      {label}
    </AppText>
  ));
}

export function LineChart({
  values,
  axisMaximum,
  yLabels,
  xLabels,
  description,
  selectedIndex,
  onSelect,
}: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const lastIndex = values.length - 1;
  const stepWidth = (width - 2 * PLOT_INSET) / lastIndex;
  const getX = (index: number) => PLOT_INSET + index * stepWidth;
  const getY = (value: number) =>
    PLOT_INSET + (1 - value / axisMaximum) * (PLOT_HEIGHT - 2 * PLOT_INSET);

  const linePath = `M${values.map((value, index) => `${getX(index)} ${getY(value)}`).join("L")}`;
  const areaPath = `${linePath}V${getY(0)}H${getX(0)}Z`;
  const gridPath = yLabels
    .map(
      (_, index) =>
        `M0 ${getY((axisMaximum * index) / (yLabels.length - 1))}H${width}`,
    )
    .join("");

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const index = Math.round((nativeEvent.locationX - PLOT_INSET) / stepWidth);
    onSelect(Math.max(0, Math.min(lastIndex, index)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="flex-row gap-2"
    >
      <View className="justify-between" style={{ height: PLOT_HEIGHT }}>
        <AxisLabels labels={yLabels} />
      </View>
      <View className="flex-1">
        <View
          testID="chart-plot"
          style={{ height: PLOT_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
        >
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT} pointerEvents="none">
              <Path d={gridPath} stroke={palette.line} />
              <Path d={areaPath} fill={palette.scheduled} fillOpacity={0.18} />
              <Path
                d={linePath}
                fill="none"
                stroke={palette.scheduled}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle
                cx={getX(selectedIndex)}
                cy={getY(values[selectedIndex] ?? 0)}
                r={6}
                fill={palette.scheduled}
                stroke={palette.card}
                strokeWidth={2}
              />
            </Svg>
          )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AxisLabels labels={xLabels} />
        </View>
      </View>
    </View>
  );
}
