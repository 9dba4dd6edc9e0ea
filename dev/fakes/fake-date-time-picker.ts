import type { DateTimePickerProps } from "@/src/lib/platform/date-time-picker";

/** A system dialog that the user answers at once. */
export class FakeDateTimePicker {
  readonly presentation = "dialog";
  /** What the user picks next. Null cancels the dialog. */
  selection: Date | null = null;

  readonly openDialog = ({ onChange }: DateTimePickerProps): void => {
    if (this.selection) onChange(this.selection);
  };
}
