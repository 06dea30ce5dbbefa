import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { getOpenPickerProps } from "../../test/fakes/dateTimePicker";
import { describeOnPlatform } from "../../test/platforms";
import { NativeDatePicker } from "./NativeDatePicker";

function openPicker(overrides) {
  const props = {
    mode: "date",
    value: "2027-03-31",
    defaultValue: "2027-03-10",
    label: "Field",
    weekStart: 1,
    onChange: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<NativeDatePicker {...props} />);
  fireEvent.press(screen.getByRole("button", { name: "Field" }));
  return props;
}

test("opens at local noon of the value", () => {
  openPicker();
  expect(getOpenPickerProps().value).toEqual(new Date(2027, 2, 31, 12));
});

test.each([
  ["date", "2027-03-31", "2027-04-02"],
  ["time", "09:00", "23:45"],
])("reports a picked %s from its local fields", (mode, value, expected) => {
  const { onChange } = openPicker({ mode, value });
  getOpenPickerProps().onValueChange({}, new Date(2027, 3, 2, 23, 45));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

describeOnPlatform("android", () => {
  test("an empty field stays empty until the dialog is confirmed", () => {
    expect(openPicker({ value: "" }).onChange).not.toHaveBeenCalled();
  });

  test("passes the week start and an error handler", () => {
    const { onError } = openPicker({ weekStart: 0 });
    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ firstDayOfWeek: 0, onError }),
    );
  });
});

describeOnPlatform("ios", () => {
  test("an empty field takes the default value when opened", () => {
    expect(openPicker({ value: "" }).onChange).toHaveBeenCalledWith(
      "2027-03-10",
    );
  });
});
