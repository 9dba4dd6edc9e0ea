import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";
import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TopBar } from "@/src/lib/components/top-bar";

import { CreditRow, SourceRow } from "./credit-row";
import { ENGINES } from "./engines";

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t("settings.credits.title")} />
      <ScreenScrollView>
        <ListCard>
          <ListRow
            title={t("settings.credits.modelWritten.title")}
            subtitle={t("settings.credits.modelWritten.message")}
            leading={<Icon name="creation-outline" color="accent" />}
          />
        </ListCard>
        <SectionHeading title={t("settings.credits.sources")} />
        <SourceList />
        <SectionHeading title={t("settings.credits.engines")} />
        <ListCard>
          {ENGINES.map(({ task, ...engine }) => (
            <CreditRow key={task} description={t(`settings.credits.task.${task}`)} {...engine} />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

function SourceList(): ReactElement {
  const { t } = useTranslation();
  const { value: catalogue, error, refresh } = useCatalogue();
  if (error) {
    const action = { label: t("common.retry"), onPress: refresh };
    return (
      <Banner
        icon="cloud-off-outline"
        tone="warning"
        message={describeError(error)}
        action={action}
      />
    );
  }
  if (!catalogue) return <LoadingState />;

  const sources = catalogue.dictionaries.flatMap((dictionary) => dictionary.sources);
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  return (
    <ListCard>
      {Array.from(sourcesById, ([id, source]) => (
        <SourceRow key={id} source={source} />
      ))}
    </ListCard>
  );
}
