import { router } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { ListCard } from "@/src/lib/components/card";
import { FieldTile } from "@/src/lib/components/field-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { formatSize } from "@/src/lib/packs/format-size";
import {
  describeFieldPacks,
  type FieldPacks,
  useFieldPacks,
} from "@/src/lib/packs/use-field-packs";
import { usePackState } from "@/src/lib/packs/use-packs";

import { NoPacksState } from "./no-packs-state";
import { PackRow } from "./pack-row";
import { WithdrawnPacks } from "./withdrawn-packs";

export function PacksScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogue = useCatalogue().value;
  const fields = useFieldPacks();
  useCatalogueRefresh();
  return (
    <Screen>
      <TopBar title={t("packs.title")} />
      <ScreenScrollView>
        {fields.length > 0 ? <FieldList fields={fields} /> : <NoPacksState />}
        {catalogue && <WithdrawnPacks published={catalogue.dictionaries} />}
      </ScreenScrollView>
    </Screen>
  );
}

/** Refreshes on opening, and after a failure, whose cause may be a superseded pack version. */
function useCatalogueRefresh(): void {
  const refreshCatalogue = useEffectEvent(useCatalogue().refresh);
  const hasFailure = usePackState(({ downloads }) =>
    [...downloads.values()].some(({ status }) => status === "failed"),
  );
  useEffect(() => refreshCatalogue(), [hasFailure]);
}

function FieldList({ fields }: { fields: readonly FieldPacks[] }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Banner
          icon="wifi-off"
          tone="warning"
          message={t("packs.offline.message")}
          detail={t("packs.offline.detail")}
        />
      )}
      <InstalledTotals />
      <ListCard>
        {fields.map((field) => (
          <PackRow
            key={field.id}
            title={field.name}
            subtitle={describeFieldPacks(field, t)}
            dictionaries={field.dictionaries}
            leading={<FieldTile fieldId={field.id} />}
            onPress={() =>
              router.push({ pathname: "/packs/[fieldId]", params: { fieldId: field.id } })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

function InstalledTotals(): ReactElement {
  const { t } = useTranslation();
  const packs = [...usePackState((state) => state.installed).values()];
  const totalBytes = packs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <ListCard>
      {packs.length > 0 ? (
        <ListRow
          title={t("packs.totals.count", { count: packs.length })}
          subtitle={t("packs.totals.manageHint")}
          value={formatSize(totalBytes)}
        />
      ) : (
        <ListRow title={t("packs.totals.none")} subtitle={t("packs.totals.downloadHint")} />
      )}
    </ListCard>
  );
}
