import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFieldAppearance } from "@/src/lib/theme/field-appearance";

import { Icon } from "./icon";
import { Text } from "./text";

interface SectionHeadingProps {
  title: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="label" color="accent" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface FieldHeadingProps {
  fieldId: string;
  title: string;
  /** A count, shown at the trailing edge. */
  detail?: string;
}

/** A section heading with a field's icon and color. */
export function FieldHeading({ fieldId, title, detail }: FieldHeadingProps): ReactElement {
  const { icon, color } = useFieldAppearance(fieldId);
  return (
    <View style={styles.heading}>
      <Icon name={icon} size={19} style={{ color }} />
      <Text role="heading" variant="label" style={[styles.title, { color }]}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
  title: { flex: 1, fontWeight: "500" },
});
