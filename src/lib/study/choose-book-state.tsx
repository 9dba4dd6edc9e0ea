import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";

import { returnToTab } from "./navigation";

/** An empty state whose next action is the catalogue of word books. */
export function ChooseBookState(props: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState {...props}>
      <Button label={t("study.chooseBook")} onPress={() => returnToTab("/study")} />
    </EmptyState>
  );
}
