import { Platform } from "react-native";

export const DateTimePickerAndroid = { open: jest.fn() };

const DateTimePicker = jest.fn(() => null);
export default DateTimePicker;

export function getOpenPickerProps() {
  return Platform.select({
    android: DateTimePickerAndroid.open,
    ios: DateTimePicker,
  }).mock.lastCall[0];
}
