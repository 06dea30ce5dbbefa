import type { ReactNode } from "react";
import { View } from "react-native";

/** Lays buttons out side by side and wraps those that do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
