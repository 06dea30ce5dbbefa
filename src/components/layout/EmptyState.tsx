import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../typography/AppText";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog gap-2 self-center px-4 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center self-center rounded-full bg-card">
        <Icon name={icon} color="muted" size={40} />
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      )}
      {children !== undefined && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
