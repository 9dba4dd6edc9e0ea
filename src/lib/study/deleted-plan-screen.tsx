import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChooseBookState } from "./choose-book-state";
import { StatusScreen } from "./status-screen";

export function DeletedPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusScreen>
      <ChooseBookState
        title={t("study.plan.missingTitle")}
        message={t("study.plan.missingMessage")}
      />
    </StatusScreen>
  );
}
