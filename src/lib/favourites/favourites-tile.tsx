import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutTile } from "@/src/lib/components/shortcut-tile";
import { useLanguage } from "@/src/lib/i18n/language";

import { useFavourites } from "./use-favourites";

export function FavouritesTile(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const count = useFavourites().length;
  return (
    <ShortcutTile
      icon="star-outline"
      title={t("favourites.title")}
      value={count.toLocaleString(language)}
      valueLabel={t("books.wordCount", { count })}
      onPress={() => router.navigate("/favourites")}
    />
  );
}
