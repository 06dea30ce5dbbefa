import { memo } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "../../provider/AppearanceProvider";
import { AppText } from "../typography/AppText";

const BAR_HEIGHT = 10;
const MIN_WIDTH_PERCENT = 2;

interface RankingBarProps {
  label: string;
  valueText: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
}

export const RankingBar = memo(function RankingBar({
  label,
  valueText,
  fraction,
}: RankingBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${valueText}`}
      className="gap-1 py-2"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="strong" numberOfLines={2} className="shrink">
          {label}
        </AppText>
        <AppText variant="strong">{valueText}</AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          width={`${Math.max(MIN_WIDTH_PERCENT, fraction * 100)}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={palette.scheduled}
        />
      </Svg>
    </View>
  );
});
