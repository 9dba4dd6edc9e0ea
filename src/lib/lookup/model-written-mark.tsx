import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/lib/components/icon";

export function ModelWrittenMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("entry.modelWritten")}>
      <Icon name="creation-outline" size={12} color="secondaryText" />
    </View>
  );
}
