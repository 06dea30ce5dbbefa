import { Pressable, type PressableProps } from "react-native";

import { usePressTracking } from "../../hooks/usePressTracking";

interface TouchableProps extends PressableProps {
  onPress: () => void;
}

/** A light pressable surface for rows and grid cells, where Paper's ripple costs too much per item. */
export function Touchable({
  onPress,
  className = "",
  ...pressableProps
}: TouchableProps) {
  const pressProps = usePressTracking(onPress);
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      {...pressableProps}
      {...pressProps}
    />
  );
}
