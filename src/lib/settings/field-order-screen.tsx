import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from "react-native-reorderable-list";

import type { Field } from "@/src/lib/catalogue/catalogue";
import { useCatalogue, useFields } from "@/src/lib/catalogue/use-catalogue";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";
import { useSavePreference } from "@/src/lib/user-data/use-preferences";

import { FieldOrderRow } from "./field-order-row";

const DRAG_THRESHOLD = 4;

export function FieldOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { value: catalogue, error, refresh } = useCatalogue();
  return (
    <Screen>
      <TopBar title={t("settings.fieldOrder.title")} />
      {catalogue ? (
        <FieldOrderList />
      ) : (
        <ScreenScrollView>
          {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState rowCount={8} />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function FieldOrderList(): ReactElement {
  const { t } = useTranslation();
  const savePreference = useSavePreference();
  const savedFields = useFields();
  // Keeps a dropped row at its new index while the save runs.
  const [pendingFields, setPendingFields] = useState<Field[] | null>(null);
  const fields = pendingFields ?? savedFields;
  // A vertical-only gesture does not intercept the swipe that navigates back.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );

  function moveField({ from, to }: ReorderableListReorderEvent): void {
    const reorderedFields = reorderItems(fields, from, to);
    const value = reorderedFields.map(({ id }) => id);
    setPendingFields(reorderedFields);
    saveWithRetryToast(() =>
      savePreference({ name: "fieldOrder", value }).finally(() => setPendingFields(null)),
    );
  }

  return (
    <ReorderableList
      data={fields}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      onReorder={moveField}
      initialNumToRender={fields.length}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Text variant="label" color="secondaryText" style={styles.hint}>
          {t("settings.fieldOrder.hint")}
        </Text>
      }
      renderItem={({ item, index }) => (
        <FieldOrderRow field={item} index={index} fieldCount={fields.length} onMove={moveField} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, paddingTop: 0 },
  hint: { paddingHorizontal: 4, paddingBottom: spacing.gutter },
});
