import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "../buttons/Touchable";
import { AppText, type TextColor } from "../typography/AppText";

/** Consecutive rows form one card: only its ends are rounded. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface ListRowProps extends Partial<RowPosition> {
  title: string;
  subtitle?: string;
  value?: string;
  valueColor?: TextColor;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  valueColor,
  leading,
  trailing,
  onPress,
  isFirst = true,
  isLast = true,
}: ListRowProps) {
  const rowClass = `min-h-14 flex-row items-center gap-3 py-2.5 ${isFirst ? "" : "border-t border-page"}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="strong"
          color={valueColor}
          align="right"
          className="max-w-[50%]"
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  return (
    <View
      className={`bg-card px-3 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      {onPress ? (
        <Touchable className={rowClass} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View className={rowClass}>{content}</View>
      )}
    </View>
  );
}
