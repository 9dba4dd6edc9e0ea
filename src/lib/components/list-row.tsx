import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/lib/theme/palette";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The current value of a setting, in grey at the trailing edge. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isPressable = touchableProps.onPress !== undefined;
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text color={titleColor}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="label" color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
      {isPressable && trailing === undefined ? (
        <Icon name="chevron-right" size={22} color="secondaryText" />
      ) : (
        trailing
      )}
    </View>
  );
  return isPressable ? <Touchable {...touchableProps}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
