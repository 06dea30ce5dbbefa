import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const MIN_FIELD_WIDTH = 160;

/** Places fields side by side where they fit at the current text size, and stacks them otherwise. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {Children.map(children, (field) => (
        <View
          className="max-w-full grow"
          style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}
        >
          {field}
        </View>
      ))}
    </View>
  );
}
