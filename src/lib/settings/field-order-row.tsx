import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  type ReorderableListReorderEvent,
  useReorderableDrag,
} from "react-native-reorderable-list";

import type { Field } from "@/src/lib/catalogue/catalogue";
import { ListCardItem } from "@/src/lib/components/card";
import { FieldTile } from "@/src/lib/components/field-tile";
import { IconButton } from "@/src/lib/components/icon-button";
import { ListRow } from "@/src/lib/components/list-row";
import { OptionSheet } from "@/src/lib/components/option-sheet";
import { useLocalize } from "@/src/lib/i18n/language";

interface FieldOrderRowProps {
  field: Field;
  index: number;
  fieldCount: number;
  onMove: (move: ReorderableListReorderEvent) => void;
}

/** A field that moves by dragging, from a menu, or through screen reader actions. */
export function FieldOrderRow({
  field,
  index,
  fieldCount,
  onMove,
}: FieldOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const startDrag = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = localize(field.nameZh, field.nameEn);
  const actions = listMoves(index, fieldCount).map(({ name, icon, to }) => ({
    name,
    icon,
    label: t(`settings.fieldOrder.${name}`),
    onSelect: () => onMove({ from: index, to }),
  }));

  return (
    <ListCardItem isFirst={index === 0} isLast={index === fieldCount - 1}>
      <View style={styles.row}>
        <View style={styles.content}>
          <ListRow
            title={title}
            leading={<FieldTile fieldId={field.id} />}
            trailing={null}
            aria-label={t("settings.fieldOrder.position", {
              name: title,
              position: index + 1,
              fieldCount,
            })}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
            }
            onPress={() => setIsMenuOpen(true)}
            onLongPress={startDrag}
          />
        </View>
        <IconButton
          // Screen readers use the actions of the row instead.
          accessible={false}
          importantForAccessibility="no"
          icon="drag-horizontal-variant"
          color="secondaryText"
          label={t("settings.fieldOrder.drag", { name: title })}
          onPressIn={startDrag}
        />
      </View>
      {isMenuOpen && (
        <OptionSheet title={title} options={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </ListCardItem>
  );
}

function listMoves(index: number, fieldCount: number) {
  const moves = [
    { name: "moveToTop", icon: "arrow-collapse-up", to: 0 },
    { name: "moveUp", icon: "arrow-up", to: index - 1 },
    { name: "moveDown", icon: "arrow-down", to: index + 1 },
  ] as const;
  return moves.filter(({ to }) => to !== index && to >= 0 && to < fieldCount);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1 },
});
