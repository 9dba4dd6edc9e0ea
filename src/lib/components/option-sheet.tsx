import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";
import { Overlay } from "./overlay";
import { Sheet } from "./sheet";
import { Text } from "./text";

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  /** Set on every option of a single choice; omitted in a menu of actions. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface OptionSheetProps {
  title: string;
  options: readonly SheetOption[];
  onClose: () => void;
}

/** A bottom list of choices or actions. It is open while it is mounted. */
export function OptionSheet({ title, options, onClose }: OptionSheetProps): ReactElement {
  return (
    <Overlay>
      <Sheet label={title} onClose={onClose}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {options.map((option, index) => (
          <OptionRow key={index} option={option} onClose={onClose} />
        ))}
      </Sheet>
    </Overlay>
  );
}

function OptionRow({
  option,
  onClose,
}: {
  option: SheetOption;
  onClose: () => void;
}): ReactElement {
  const { label, description, icon, isSelected, isDestructive, onSelect } = option;
  const restingColor = isDestructive ? "error" : "text";
  const color = isSelected ? "accent" : restingColor;
  return (
    <ListRow
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      title={label}
      titleColor={color}
      subtitle={description}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={isSelected ? <Icon name="check" color="accent" /> : null}
      onPress={() => {
        onClose();
        onSelect();
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: 6 },
});
