import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { ListCard } from "@/src/lib/components/card";
import { FieldHeading } from "@/src/lib/components/section-heading";
import { listSenses } from "@/src/lib/lookup/merged-entry";

import type { FieldGroup } from "./field-groups";
import { SenseItem } from "./sense-item";

interface FieldSectionProps {
  group: FieldGroup;
  /** Collapses every sense but the first. */
  isCondensed: boolean;
}

export function FieldSection({ group, isCondensed }: FieldSectionProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  return (
    <>
      <FieldHeading
        fieldId={group.fieldId}
        title={getFieldName(group.fieldId)}
        detail={t("entry.dictionaryCount", { count: group.entries.length })}
      />
      <ListCard>
        {listSenses(group.entries).map(({ id, entry, sense }, index) => (
          <SenseItem
            key={id}
            entry={entry}
            sense={sense}
            isCollapsible={isCondensed && index > 0}
          />
        ))}
      </ListCard>
    </>
  );
}
