import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { OptionSheet, type SheetOption } from "@/src/lib/components/option-sheet";
import { openEntry } from "@/src/lib/lookup/navigation";

export interface CardMenuProps {
  headword: string;
  onMarkMastered: () => void;
  onSkip: () => void;
}

export function CardMenu({ headword, onMarkMastered, onSkip }: CardMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options: SheetOption[] = [
    {
      label: t("study.session.markMastered"),
      description: t("study.session.markMasteredHint"),
      icon: "check-decagram-outline",
      onSelect: onMarkMastered,
    },
    { label: t("study.session.skip"), icon: "skip-next-outline", onSelect: onSkip },
    {
      label: t("study.session.fullEntry"),
      icon: "book-open-outline",
      onSelect: () => openEntry(headword),
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        color="secondaryText"
        label={t("common.more")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet title={headword} options={options} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
