import { View } from "react-native";

import { AppText } from "../typography/AppText";
import { Touchable } from "./Touchable";

export interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  getOptionLabel: (option: T) => string;
  value: T | undefined;
  onChange: (option: T) => void;
}

/** Unlike Paper's SegmentedButtons, this exposes the selected state and wraps at large text sizes. */
export function SegmentedControl<T extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-[1px] overflow-hidden rounded-card border border-outline bg-outline"
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          className={`min-h-12 max-w-full grow justify-center px-2 ${option === value ? "bg-line" : "bg-page"}`}
          style={{ minWidth: `${80 / options.length}%` }}
          onPress={() => onChange(option)}
        >
          <AppText variant="label" align="center">
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
