import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, Pressable } from "react-native";

import { parseLocalDate, toLocalDateTime } from "../domain/dates/localDate";
import type { DatePickerProps } from "../interfaces/datePicker";

/** A day without a clock change, on which every HH:mm exists. */
const TIME_REFERENCE_DATE = "2024-01-10";

/** Opens Android's dialog, or expands the iOS picker under the field. */
export function NativeDatePicker({
  mode,
  value,
  defaultValue,
  label,
  valueText,
  weekStart,
  uses24HourClock,
  onChange,
  onError,
  children,
}: DatePickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerValue = value || defaultValue;
  const pickerProps = {
    mode,
    value:
      mode === "date"
        ? parseLocalDate(pickerValue)
        : parseLocalDate(TIME_REFERENCE_DATE, pickerValue),
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(toLocalDateTime(instant)[mode]),
  };
  const showsInlinePicker = isExpanded && value !== "";

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        ...pickerProps,
        firstDayOfWeek: weekStart,
        is24Hour: uses24HourClock,
        onError,
      });
      return;
    }
    // The iOS picker emits no event for the value that it starts on.
    if (value === "") onChange(defaultValue);
    setIsExpanded(!showsInlinePicker);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        className="active:opacity-60"
        onPress={handlePress}
      >
        {children}
      </Pressable>
      {showsInlinePicker && (
        <DateTimePicker
          {...pickerProps}
          display={mode === "date" ? "inline" : "spinner"}
          style={{ alignSelf: "center" }}
        />
      )}
    </>
  );
}
