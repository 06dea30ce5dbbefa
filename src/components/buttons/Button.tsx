import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { usePressTracking } from "../../hooks/usePressTracking";
import { Icon, type IconName } from "../icons/Icon";
import { AppText, type TextColor } from "../typography/AppText";
import { memoizeControl } from "./memoizeControl";

const VARIANTS = {
  primary: { className: "border border-action bg-action", color: "onAction" },
  secondary: { className: "border border-outline", color: "ink" },
  positive: {
    className: "border border-attended bg-attended",
    color: "onStatus",
  },
  destructive: { className: "border border-actionText", color: "actionText" },
  link: { className: "", color: "actionText" },
  plain: { className: "", color: "ink" },
  inverse: { className: "", color: "page" },
} satisfies Record<string, { className: string; color: TextColor }>;

const RIPPLE_STYLE = { flexGrow: 1, justifyContent: "center" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the free width of a ButtonRow. */
  grow?: boolean;
}

/** Built on Paper's ripple, because Paper's Button truncates a label that needs two lines. */
export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = "secondary",
  icon = variant === "destructive" ? "trash-can-outline" : undefined,
  disabled = false,
  grow = false,
}: ButtonProps) {
  const pressProps = usePressTracking(onPress);
  const { className, color } = VARIANTS[variant];
  return (
    <View
      className={`max-w-full overflow-hidden rounded-card ${className} ${grow ? "grow" : ""} ${disabled ? "opacity-50" : ""}`}
    >
      <TouchableRipple
        role="button"
        disabled={disabled}
        style={RIPPLE_STYLE}
        {...pressProps}
      >
        <View className="min-h-12 min-w-16 flex-row items-center justify-center gap-1.5 px-2.5 py-1">
          {icon && <Icon name={icon} color={color} size={18} />}
          <AppText
            variant="label"
            color={color}
            align="center"
            className="shrink"
          >
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
});
