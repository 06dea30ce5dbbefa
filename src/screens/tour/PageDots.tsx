import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { usePalette } from "../../provider/AppearanceProvider";

const DOT_SIZE = 8;
const ACTIVE_DOT_WIDTH = 24;

function Dot({ isActive }: { isActive: boolean }) {
  const palette = usePalette();
  // withTiming jumps to its target if the system asks for reduced motion.
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE),
  }));
  const baseStyle = {
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: isActive ? palette.action : palette.outline,
  };
  return <Animated.View style={[baseStyle, widthStyle]} />;
}

export function PageDots({
  pageCount,
  pageIndex,
}: {
  pageCount: number;
  pageIndex: number;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("tour.position", {
        position: pageIndex + 1,
        total: pageCount,
      })}
      className="flex-row justify-center gap-2 py-3"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isActive={index === pageIndex} />
      ))}
    </View>
  );
}
