import { View } from "react-native";

import { Icon } from "../icons/Icon";
import { AppText } from "./AppText";

interface InlineMessageProps {
  isError?: boolean;
  children: string;
}

export function InlineMessage({
  isError = false,
  children,
}: InlineMessageProps) {
  const color = isError ? "actionText" : "muted";
  return (
    <View
      className="flex-row gap-1.5"
      role={isError ? "alert" : undefined}
      aria-live="polite"
    >
      <Icon
        name={isError ? "alert-circle" : "information-outline"}
        color={color}
        size={20}
      />
      <AppText variant="secondary" color={color} className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
