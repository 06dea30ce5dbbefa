import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Direction } from "../../domain/schedule/viewRange";

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  isEnabled?: boolean;
  className?: string;
  /** Called with 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
}

export function SwipeArea({
  isEnabled = true,
  className,
  onSwipe,
  children,
}: SwipeAreaProps) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
            onSwipe(translationX < 0 ? 1 : -1);
        }),
    [isEnabled, onSwipe],
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isEnabled ? "pan-y" : "auto"}
    >
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
