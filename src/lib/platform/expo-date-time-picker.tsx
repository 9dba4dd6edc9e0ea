import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, use } from "react";
import { Platform } from "react-native";

import { useLanguage } from "@/src/lib/i18n/language";
import { ColorSchemeContext } from "@/src/lib/theme/theme";

import type { DateTimePicker, DateTimePickerProps } from "./date-time-picker";

export function createExpoDateTimePicker(): DateTimePicker {
  return Platform.OS === "android"
    ? { presentation: "dialog", openDialog: openAndroidDialog }
    : { presentation: "wheels", Wheels: IosWheels };
}

function openAndroidDialog({ onChange, ...props }: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    ...props,
    is24Hour: true,
    onValueChange: (_event, value) => onChange(value),
  });
}

function IosWheels({ onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      display="spinner"
      locale={useLanguage()}
      themeVariant={use(ColorSchemeContext)}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
