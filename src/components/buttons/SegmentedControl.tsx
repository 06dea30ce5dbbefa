import { View } from "react-native";

import { AppText } from "../typography/AppText";
import { memoizeControl } from "./memoizeControl";
import { Touchable } from "./Touchable";

export interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  getOptionLabel: (option: T) => string;
  value: T | undefined;
  onChange: (option: T) => void;
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  segmentCount: number;
  onPress: () => void;
}

const Segment = memoizeControl(function Segment({
  label,
  isSelected,
  segmentCount,
  onPress,
}: SegmentProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-12 max-w-full grow justify-center px-2 ${isSelected ? "bg-line" : "bg-page"}`}
      // Short labels get equal widths; a long one can take more.
      style={{ minWidth: `${80 / segmentCount}%` }}
      onPress={onPress}
    >
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
});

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
        <Segment
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          segmentCount={options.length}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
