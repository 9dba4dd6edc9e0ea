import { type ReactElement, type Ref, use } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { radii, textVariants } from "@/src/lib/theme/metrics";
import { ColorSchemeContext, useColors } from "@/src/lib/theme/theme";

import { Text } from "./text";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless TextInput in the theme's colors. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      keyboardAppearance={use(ColorSchemeContext)}
      cursorColor={colors.accentFill}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

interface TextFieldProps extends Omit<InputProps, "style"> {
  label: string;
  error?: string;
  /** Shown at the bottom right, such as "12 / 1,000". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
}

/** A form input with its label above and its error beneath. */
export function TextField({
  label,
  error,
  counter,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const borderColor = error === undefined ? colors.divider : colors.error;
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Input
        aria-label={label}
        style={[
          styles.box,
          props.multiline && styles.multiline,
          { borderColor, backgroundColor: colors.inset },
        ]}
        {...props}
      />
      {(error !== undefined || counter !== undefined) && (
        <View style={styles.footer}>
          <Text role="alert" variant="caption" color="error" style={styles.error}>
            {error}
          </Text>
          <Text variant="caption" color="secondaryText">
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: textVariants.body.fontSize },
  field: { gap: 6 },
  box: { minHeight: 48, padding: 12, borderWidth: 1, borderRadius: radii.card },
  multiline: { flexGrow: 1, minHeight: 140, textAlignVertical: "top" },
  footer: { flexDirection: "row", gap: 12 },
  error: { flex: 1 },
});
