import { TouchableRipple } from "react-native-paper";

import { usePressTracking } from "../../hooks/usePressTracking";
import { MIN_TOUCH_TARGET } from "../../theme/tokens";
import { Icon, type IconName } from "../icons/Icon";
import { memoizeControl } from "./memoizeControl";

const BUTTON_STYLE = {
  width: MIN_TOUCH_TARGET,
  height: MIN_TOUCH_TARGET,
  borderRadius: MIN_TOUCH_TARGET / 2,
  alignItems: "center",
  justifyContent: "center",
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  disabled = false,
}: IconButtonProps) {
  const pressProps = usePressTracking(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      style={BUTTON_STYLE}
      {...pressProps}
    >
      <Icon name={icon} color={disabled ? "line" : "ink"} />
    </TouchableRipple>
  );
});
