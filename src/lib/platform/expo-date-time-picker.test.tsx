import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import "@/src/lib/i18n/i18n";

import { createExpoDateTimePicker } from "./expo-date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date("2027-03-01T20:00");
const PICKED_VALUE = new Date("2027-03-01T07:30");

afterEach(() => jest.restoreAllMocks());

test("Android reports the value picked in the system dialog", () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange({}, PICKED_VALUE));
  const onChange = jest.fn();

  createExpoDateTimePicker().openDialog({ mode: "time", value: INITIAL_VALUE, onChange });

  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});

test("iOS reports the value picked on the wheels", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const { Wheels } = createExpoDateTimePicker();
  const onChange = jest.fn();
  render(<Wheels mode="time" value={INITIAL_VALUE} onChange={onChange} />);

  fireEvent(screen.root, "valueChange", {}, PICKED_VALUE);

  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});
