import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Tag } from "@/src/lib/components/tag";
import { showErrorToast } from "@/src/lib/components/toast";
import type { Source } from "@/src/lib/dictionary/pack";
import { useLocalize } from "@/src/lib/i18n/language";

interface CreditRowProps {
  title: string;
  description: string;
  licence: string;
  url: string | null;
  tag?: string;
}

export function CreditRow({ title, description, licence, url, tag }: CreditRowProps): ReactElement {
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={`${description}\n${licence}`}
      trailing={
        <>
          {tag !== undefined && <Tag label={tag} />}
          {url !== null && <Icon name="open-in-new" size={18} color="secondaryText" />}
        </>
      }
      onPress={url === null ? undefined : () => void Linking.openURL(url).catch(showErrorToast)}
    />
  );
}

export function SourceRow({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <CreditRow
      title={localize(source.titleZh, source.titleEn)}
      description={source.attribution}
      licence={source.licence}
      url={source.url}
      tag={source.isModelWritten ? t("packs.modelWritten") : undefined}
    />
  );
}
