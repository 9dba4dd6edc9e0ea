import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { max } from "date-fns/max";
import { set } from "date-fns/set";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { useLanguage } from "@/src/lib/i18n/language";
import type { DateTimePickerProps } from "@/src/lib/platform/date-time-picker";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

const ROW_HEIGHT = 44;
const YEAR_COUNT = 10;

interface Column {
  unit: "year" | "month" | "date" | "hours" | "minutes";
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
}

/** An imitation of the iOS date and time wheels. */
export function BrowserPickerWheels(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, onChange } = props;
  const language = useLanguage();
  const backgroundColor = useColors().inset;
  const columns = mode === "time" ? listTimeColumns(value) : listDateColumns(props, language);

  function selectValue(unit: Column["unit"], unitValue: number): void {
    const date = set(value, { [unit]: unitValue });
    onChange(max([date, minimumDate ?? date]));
  }

  return (
    <View style={styles.wheels}>
      <View style={[styles.selection, { backgroundColor }]} />
      {columns.map((column) => (
        <Wheel key={column.unit} column={column} onSelect={selectValue} />
      ))}
    </View>
  );
}

interface WheelProps {
  column: Column;
  onSelect: (unit: Column["unit"], value: number) => void;
}

function Wheel({ column, onSelect }: WheelProps): ReactElement {
  const { unit, values, selectedValue, formatValue } = column;
  const wheelRef = useRef<HTMLDivElement>(null);
  // It runs after every render, so that the wheel also turns back from a refused value.
  useLayoutEffect(() => {
    wheelRef.current?.scrollTo({ top: values.indexOf(selectedValue) * ROW_HEIGHT });
  });

  return (
    <div
      ref={wheelRef}
      role="listbox"
      aria-label={unit}
      style={wheelStyle}
      // eslint-disable-next-line react/no-unknown-property -- The rule predates React 19's event.
      onScrollEnd={({ currentTarget }) => {
        const value = values[Math.round(currentTarget.scrollTop / ROW_HEIGHT)] ?? selectedValue;
        if (value !== selectedValue) onSelect(unit, value);
      }}
    >
      {values.map((value) => (
        <div
          key={value}
          role="option"
          aria-selected={value === selectedValue}
          style={rowStyle}
          onClick={() => onSelect(unit, value)}
        >
          <Text variant="title" color={value === selectedValue ? "text" : "secondaryText"}>
            {formatValue(value)}
          </Text>
        </div>
      ))}
    </div>
  );
}

function listTimeColumns(value: Date): Column[] {
  const formatValue = (unitValue: number) => String(unitValue).padStart(2, "0");
  return [
    { unit: "hours", values: listIntegers(0, 24), selectedValue: value.getHours(), formatValue },
    {
      unit: "minutes",
      values: listIntegers(0, 60),
      selectedValue: value.getMinutes(),
      formatValue,
    },
  ];
}

function listDateColumns({ value, minimumDate }: DateTimePickerProps, language: string): Column[] {
  return [
    {
      unit: "year",
      values: listIntegers((minimumDate ?? new Date()).getFullYear(), YEAR_COUNT),
      selectedValue: value.getFullYear(),
      formatValue: (year) => new Date(year, 0).toLocaleString(language, { year: "numeric" }),
    },
    {
      unit: "month",
      values: listIntegers(0, 12),
      selectedValue: value.getMonth(),
      formatValue: (month) => set(value, { month }).toLocaleString(language, { month: "short" }),
    },
    {
      unit: "date",
      values: listIntegers(1, getDaysInMonth(value)),
      selectedValue: value.getDate(),
      formatValue: (date) => set(value, { date }).toLocaleString(language, { day: "numeric" }),
    },
  ];
}

function listIntegers(first: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => first + offset);
}

const wheelStyle = {
  position: "relative",
  boxSizing: "border-box",
  height: ROW_HEIGHT * 5,
  padding: `${ROW_HEIGHT * 2}px 0`,
  overflowY: "scroll",
  scrollSnapType: "y mandatory",
  scrollbarWidth: "none",
  maskImage: "linear-gradient(transparent, black 40%, black 60%, transparent)",
} as const;

const rowStyle = {
  display: "grid",
  placeItems: "center",
  minWidth: 96,
  height: ROW_HEIGHT,
  scrollSnapAlign: "center",
  cursor: "pointer",
} as const;

const styles = StyleSheet.create({
  wheels: { alignSelf: "stretch", flexDirection: "row", justifyContent: "center" },
  selection: {
    position: "absolute",
    top: ROW_HEIGHT * 2,
    left: 12,
    right: 12,
    height: ROW_HEIGHT,
    borderRadius: radii.card,
  },
});
