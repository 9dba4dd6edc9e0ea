import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useFieldAppearance } from "@/src/lib/theme/field-appearance";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Text } from "./text";

interface TagProps {
  label: string;
  /** Neutral when omitted. */
  appearance?: { color: string; tint: string };
}

/** A small, non-interactive label. */
export function Tag({ label, appearance }: TagProps): ReactElement {
  const colors = useColors();
  const { color, tint } = appearance ?? { color: colors.secondaryText, tint: colors.inset };
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text variant="tag" numberOfLines={1} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

export function FieldTag({ fieldId, label }: { fieldId: string; label: string }): ReactElement {
  return <Tag label={label} appearance={useFieldAppearance(fieldId)} />;
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.tag },
});
