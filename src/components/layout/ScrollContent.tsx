import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** A scrolling column, by default of readable width. */
export function ScrollContent({
  isFullWidth = false,
  children,
}: {
  isFullWidth?: boolean;
  children: ReactNode;
}) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View
        className={`w-full gap-4 self-center px-4 pb-6 pt-1 ${isFullWidth ? "" : "max-w-content"}`}
      >
        {children}
      </View>
    </ScrollView>
  );
}
