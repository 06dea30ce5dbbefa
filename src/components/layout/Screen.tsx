import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NoticeBar } from "../feedback/NoticeBar";
import { ScreenHeader } from "./ScreenHeader";

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar takes its bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  headerActions,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View testID="screen" className="flex-1 bg-page" style={insetStyle}>
      <ScreenHeader title={title} hasBackButton={!isTab}>
        {headerActions}
      </ScreenHeader>
      <View className="flex-1">{children}</View>
      {/* The notice is laid out above the footer, so it covers no button. */}
      <View className="w-full max-w-content self-center px-4">
        <NoticeBar />
        {Boolean(footer) && <View className="gap-2 py-2">{footer}</View>}
      </View>
    </View>
  );
}
