import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { useLocalize } from "@/src/lib/i18n/language";
import { formatSize } from "@/src/lib/packs/format-size";

import { PackRow } from "./pack-row";
import { RemovePacksButton } from "./remove-packs-button";
import { SourceRow } from "../about/credit-row";

export function DictionaryCard({ dictionary }: { dictionary: Dictionary }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, entryCount, packSizeBytes, sources } = dictionary;
  const title = localize(dictionary.titleZh, dictionary.titleEn);

  return (
    <ListCard>
      <View style={styles.summary}>
        <PackRow
          title={title}
          subtitle={t("packs.dictionaryContents", {
            count: entryCount,
            size: formatSize(packSizeBytes),
          })}
          dictionaries={[dictionary]}
        />
        <Text variant="label">{localize(dictionary.descriptionZh, dictionary.descriptionEn)}</Text>
        <View style={styles.footer}>
          <Touchable
            aria-expanded={isExpanded}
            style={styles.sourcesToggle}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text variant="caption" color="accent">
              {t("packs.sources")}
            </Text>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="accent" />
            <ModelWrittenTag sources={sources} />
          </Touchable>
          <RemovePacksButton name={title} dictionaryIds={[id]} />
        </View>
      </View>
      {isExpanded && sources.map((source) => <SourceRow key={source.id} source={source} />)}
    </ListCard>
  );
}

function ModelWrittenTag({ sources }: Pick<Dictionary, "sources">): ReactElement | null {
  const { t } = useTranslation();
  const modelWrittenCount = sources.filter(({ isModelWritten }) => isModelWritten).length;
  if (modelWrittenCount === 0) return null;
  const isPartial = modelWrittenCount < sources.length;
  return <Tag label={t(isPartial ? "packs.partlyModelWritten" : "packs.modelWritten")} />;
}

const styles = StyleSheet.create({
  summary: { paddingTop: 4 },
  footer: { flexDirection: "row", alignItems: "center" },
  sourcesToggle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-start",
    gap: 4,
    paddingVertical: 8,
  },
});
