import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { Screen } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";

import { TranslationResult } from "../translation-result";
import type { TranslationRecord } from "./history";
import { useHistory } from "./use-history";
import { useRecordTime } from "./use-record-time";

/** Shows the record with the route's `id`. The history screen, which opens it, has loaded it. */
export function RecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useHistory().records?.find((candidate) => candidate.id === id);
  return record ? <RecordContent record={record} /> : <Redirect href="/translation-history" />;
}

function RecordContent({ record }: { record: TranslationRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={useRecordTime(record)}>
        <IconButton
          icon="refresh"
          label={t("translation.history.translateAgain")}
          onPress={() => sendTextTo("translate", record.sourceEn)}
        />
      </TopBar>
      <TranslationResult translation={record} />
    </Screen>
  );
}
