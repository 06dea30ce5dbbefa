import { usePalette } from "../../provider/AppearanceProvider";
import { Icon } from "../icons/Icon";
import { Touchable } from "./Touchable";

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-[16px] bg-action"
      style={{ boxShadow: `0 2px 6px -1px ${palette.backdrop}` }}
      onPress={onPress}
    >
      <Icon name="plus" color="onAction" />
    </Touchable>
  );
}
