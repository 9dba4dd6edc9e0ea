import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { SenseLine } from "@/src/lib/lookup/sense-line";
import { spacing } from "@/src/lib/theme/metrics";

import { SenseDefinition } from "../sense-item";
import type { ShortEntry } from "./short-entry";

/** The sheet's senses. Only the first has its English definition. */
export function ShortEntryList({ senses, omittedSenseCount }: ShortEntry): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ListCard style={styles.list}>
        {senses.map(({ id, entry, sense }, index) => (
          <View key={id} style={styles.sense}>
            <SenseLine sense={sense} dictionaryId={entry.dictionaryId} fieldId={entry.fieldId} />
            {index === 0 && <SenseDefinition entry={entry} sense={sense} />}
          </View>
        ))}
      </ListCard>
      {omittedSenseCount > 0 && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t("entry.sheet.moreSenses", { count: omittedSenseCount })}
        </Text>
      )}
      <View style={styles.banner}>
        <MissingPacksBanner dictionaryIds={senses.map(({ entry }) => entry.dictionaryId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 8 },
  list: { paddingHorizontal: 0 },
  banner: { marginHorizontal: -spacing.cardPadding },
  sense: { gap: 2, paddingVertical: 10 },
});
