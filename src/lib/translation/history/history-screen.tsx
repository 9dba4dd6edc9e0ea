import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/src/lib/components/button";
import { ListCardItem } from "@/src/lib/components/card";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { IconButton } from "@/src/lib/components/icon-button";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";

import { MAX_RECORD_COUNT } from "./history";
import { HistoryRow } from "./history-row";
import { type History, useHistory } from "./use-history";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const { records = [] } = history;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  return (
    <Screen>
      <TopBar title={t("translation.history.title")}>
        {records.length > 0 && (
          <IconButton
            icon="trash-can-outline"
            label={t("translation.history.clear")}
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </TopBar>
      <FlatList
        data={records}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<HistoryPlaceholder {...history} />}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === records.length - 1}>
            <HistoryRow record={item} onDelete={history.deleteRecord} />
          </ListCardItem>
        )}
      />
      {isConfirmingClear && (
        <ConfirmDialog
          isDestructive
          title={t("translation.history.clearTitle")}
          message={t("translation.history.clearMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={history.clearRecords}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

function HistoryPlaceholder({ records, error, reloadRecords }: History): ReactElement {
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={reloadRecords} />;
  if (!records) return <LoadingState />;
  return (
    <EmptyState
      title={t("translation.history.emptyTitle")}
      message={t("translation.history.emptyMessage", { limit: MAX_RECORD_COUNT })}
    >
      <Button
        label={t("translation.history.startTranslating")}
        onPress={() => router.dismissTo("/translate")}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
