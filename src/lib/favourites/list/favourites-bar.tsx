import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { OptionSheet, type SheetOption } from "@/src/lib/components/option-sheet";
import { showErrorToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";
import { useServices } from "@/src/lib/platform/services";
import type { Favourite } from "@/src/lib/user-data/records";

import { buildFavouritesCsv } from "../favourites-csv";
import { openWordListImport } from "../navigation";
import { SORT_ORDERS } from "../sort-favourites";
import { useSortOrder } from "../use-favourites";

const EXPORT_FILE_NAME = "gewu-favourites.csv";

interface FavouritesBarProps {
  /** In the order in which they are exported. */
  favourites: readonly Favourite[];
  onStartSelection: () => void;
}

export function FavouritesBar({ favourites, onStartSelection }: FavouritesBarProps): ReactElement {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const { packs } = useInstalledPacks();
  const [openSheet, setOpenSheet] = useState<"sort" | "menu" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasFavourites = favourites.length > 0;

  const { mutate: exportCsv, isPending: isExporting } = useMutation({
    mutationFn: async () =>
      fileTransfer.shareCsvFile(EXPORT_FILE_NAME, await buildFavouritesCsv(packs, favourites)),
    onError: (error): void => showErrorToast(error, exportCsv),
  });

  const importOption: SheetOption = {
    label: t("favourites.import.title"),
    icon: "tray-arrow-down",
    onSelect: openWordListImport,
  };
  const exportOption: SheetOption = {
    label: t("favourites.export"),
    description: t("favourites.exportHint"),
    icon: "tray-arrow-up",
    onSelect: exportCsv,
  };

  if (isExporting) {
    return (
      <TopBar title={t("favourites.title")}>
        <Button variant="text" isCompact isPending label={t("favourites.exporting")} />
      </TopBar>
    );
  }
  return (
    <TopBar title={t("favourites.title")}>
      {hasFavourites && (
        <>
          <IconButton
            icon="checkbox-multiple-outline"
            label={t("favourites.select")}
            onPress={onStartSelection}
          />
          <IconButton
            icon="sort"
            label={t("favourites.sort")}
            onPress={() => setOpenSheet("sort")}
          />
        </>
      )}
      <IconButton
        icon="dots-vertical"
        label={t("common.more")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "sort" && <SortSheet onClose={closeSheet} />}
      {openSheet === "menu" && (
        <OptionSheet
          title={t("favourites.title")}
          options={hasFavourites ? [importOption, exportOption] : [importOption]}
          onClose={closeSheet}
        />
      )}
    </TopBar>
  );
}

function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useSortOrder();
  const options = SORT_ORDERS.map((order) => ({
    label: t(`favourites.order.${order}`),
    isSelected: order === sortOrder,
    onSelect: () => setSortOrder(order),
  }));
  return <OptionSheet title={t("favourites.sort")} options={options} onClose={onClose} />;
}
