import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { ListCard } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { useLocalize } from "@/src/lib/i18n/language";
import { formatSize } from "@/src/lib/packs/format-size";
import { listWithdrawnPacks } from "@/src/lib/packs/pack-summary";
import { usePackState } from "@/src/lib/packs/use-packs";

import { RemovePacksButton } from "./remove-packs-button";

export function WithdrawnPacks({
  published,
}: {
  published: readonly Dictionary[];
}): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalize();
  const packState = usePackState((state) => state);
  const packs = listWithdrawnPacks(published, packState);
  if (packs.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("packs.withdrawn.title")} />
      <ListCard>
        {packs.map(({ id, titleZh, titleEn, sizeBytes }) => (
          <ListRow
            key={id}
            title={localize(titleZh, titleEn)}
            subtitle={t("packs.withdrawn.detail", { size: formatSize(sizeBytes) })}
            trailing={<RemovePacksButton name={localize(titleZh, titleEn)} dictionaryIds={[id]} />}
          />
        ))}
      </ListCard>
    </>
  );
}
