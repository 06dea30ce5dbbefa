import { Text, type TextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "text-3xl font-bold",
  title: "text-2xl font-bold",
  heading: "text-xl font-bold",
  section: "text-lg font-bold",
  strong: "text-base font-bold",
  body: "text-base",
  label: "text-sm font-medium",
  secondary: "text-sm",
  caption: "text-xs",
};

const COLOR_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  page: "text-page",
  actionText: "text-actionText",
  good: "text-good",
  onAction: "text-onAction",
  onStatus: "text-onStatus",
};

// Explicit, so that a right-to-left name lines up with the rest of its row.
const ALIGN_CLASSES = {
  left: "text-left",
  center: "text-center",
  right: "text-right",
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  align?: keyof typeof ALIGN_CLASSES;
}

export function AppText({
  variant = "body",
  color = variant === "secondary" ? "muted" : "ink",
  align = "left",
  className = "",
  ...textProps
}: AppTextProps) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${ALIGN_CLASSES[align]} ${className}`}
      {...textProps}
    />
  );
}
