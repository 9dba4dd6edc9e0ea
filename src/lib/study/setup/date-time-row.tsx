import { type ComponentType, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/lib/components/button";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Overlay } from "@/src/lib/components/overlay";
import { Scrim } from "@/src/lib/components/scrim";
import { Text } from "@/src/lib/components/text";
import type { DateTimePickerProps } from "@/src/lib/platform/date-time-picker";
import { useServices } from "@/src/lib/platform/services";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

interface DateTimeRowProps extends DateTimePickerProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  valueText: string;
}

/** A form row that opens the phone's date or time picker. */
export function DateTimeRow({
  icon,
  title,
  subtitle,
  valueText,
  ...pickerProps
}: DateTimeRowProps): ReactElement {
  const picker = useServices().dateTimePicker;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (picker.presentation === "dialog") picker.openDialog(pickerProps);
    else setIsPanelOpen(true);
  }

  return (
    <>
      <ListRow
        leading={<Icon name={icon} color="secondaryText" />}
        title={title}
        subtitle={subtitle}
        value={valueText}
        onPress={openPicker}
      />
      {isPanelOpen && picker.presentation === "wheels" && (
        <WheelPanel
          {...pickerProps}
          title={title}
          Wheels={picker.Wheels}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}

interface WheelPanelProps extends DateTimePickerProps {
  title: string;
  Wheels: ComponentType<DateTimePickerProps>;
  onClose: () => void;
}

/** It is not a Sheet, whose drag gesture would compete with the wheels. */
function WheelPanel({
  title,
  Wheels,
  value,
  onChange,
  onClose,
  ...wheelProps
}: WheelPanelProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom;
  const [selection, setSelection] = useState(value);

  function confirmSelection(): void {
    onChange(selection);
    onClose();
  }

  return (
    <Overlay>
      <Scrim onPress={onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor, paddingBottom }]}
      >
        <View style={styles.header}>
          <Button variant="text" label={t("common.cancel")} onPress={onClose} />
          <Text role="heading" isBold isCentered numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Button variant="text" label={t("common.done")} onPress={confirmSelection} />
        </View>
        <Wheels {...wheelProps} value={selection} onChange={setSelection} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    marginTop: "auto",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", padding: 4 },
  title: { flex: 1 },
});
