import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useFieldAppearance } from "@/src/lib/theme/field-appearance";
import { radii } from "@/src/lib/theme/metrics";

import { Icon, type IconName } from "./icon";

interface FieldTileProps {
  fieldId: string;
  /** Replaces the field's icon, for a subject within the field. */
  icon?: IconName;
}

/** A field's icon on a square of its tint. */
export function FieldTile({ fieldId, icon }: FieldTileProps): ReactElement {
  const appearance = useFieldAppearance(fieldId);
  return (
    <View style={[styles.tile, { backgroundColor: appearance.tint }]}>
      <Icon name={icon ?? appearance.icon} style={{ color: appearance.color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
});
