import { View } from "react-native";

import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../typography/AppText";

interface PickerValueProps {
  text: string;
  isPlaceholder: boolean;
  hasError: boolean;
  icon?: IconName;
}

/** The closed state of an input that opens a picker. */
export function PickerValue({
  text,
  isPlaceholder,
  hasError,
  icon,
}: PickerValueProps) {
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-1 rounded-card border bg-field py-1 pl-4 pr-3 ${hasError ? "border-actionText" : "border-outline"}`}
    >
      <AppText
        color={isPlaceholder ? "muted" : "ink"}
        numberOfLines={2}
        className="flex-1"
      >
        {text}
      </AppText>
      <View className="w-5">
        {icon && <Icon name={icon} color="muted" size={20} />}
      </View>
    </View>
  );
}
