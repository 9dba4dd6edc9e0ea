import { type ReactElement, useState } from "react";

import { Icon, type IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { OptionSheet } from "@/src/lib/components/option-sheet";
import { saveWithRetryToast } from "@/src/lib/components/toast";

interface SettingRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  onPress?: () => void;
}

export function SettingRow({ icon, ...props }: SettingRowProps): ReactElement {
  return <ListRow leading={<Icon name={icon} color="secondaryText" />} {...props} />;
}

interface ChoiceRowProps<Value> extends Pick<SettingRowProps, "icon" | "title"> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSave: (value: Value) => Promise<void>;
}

/** A setting whose value is chosen from a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSave,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = values.map((value) => ({
    label: getLabel(value),
    isSelected: value === selectedValue,
    onSelect: () => saveWithRetryToast(() => onSave(value)),
  }));
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={title} options={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
