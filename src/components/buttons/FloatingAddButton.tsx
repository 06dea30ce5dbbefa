import { View } from "react-native";
import { FAB } from "react-native-paper";

import { usePressTracking } from "../../hooks/usePressTracking";

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const pressProps = usePressTracking(onPress);
  return (
    <View className="absolute bottom-4 right-4">
      <FAB
        icon="plus"
        accessibilityLabel={label}
        animated={false}
        {...pressProps}
      />
    </View>
  );
}
