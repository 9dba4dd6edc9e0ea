import type { ComponentType } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** Android picks in a system dialog. iOS provides only the wheels, which the app presents. */
export type DateTimePicker =
  | { presentation: "dialog"; openDialog: (props: DateTimePickerProps) => void }
  | { presentation: "wheels"; Wheels: ComponentType<DateTimePickerProps> };
