import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ApiSchemas } from "@/src/lib/api/api-client";
import { PhoneticPills } from "@/src/lib/audio/phonetic-pills";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { parseEntryId } from "@/src/lib/dictionary/entry-id";
import { FavouriteButton } from "@/src/lib/favourites/favourite-button";
import { ExampleBox } from "@/src/lib/lookup/example-box";
import { openEntry } from "@/src/lib/lookup/navigation";
import { SenseLine } from "@/src/lib/lookup/sense-line";

interface WordContentProps {
  headword: string;
  fieldId: string;
  entry: ApiSchemas["DailyEntry"];
}

/** The word of the day with its phonetics, gloss and example. The headword opens its entry. */
export function WordContent({ headword, fieldId, entry }: WordContentProps): ReactElement {
  const dictionaryId = parseEntryId(entry.entryId)?.dictionaryId;
  return (
    <View>
      <View style={styles.headwordRow}>
        <Touchable onPress={() => openEntry(headword, fieldId)} style={styles.headword}>
          <Text variant="heading" accessibilityLanguage="en">
            {headword}
          </Text>
        </Touchable>
        <FavouriteButton entry={{ id: entry.entryId, headword }} />
      </View>
      <PhoneticPills entry={{ ...entry, headword }} />
      <View style={styles.sense}>
        <SenseLine sense={entry} />
        {entry.example && (
          <ExampleBox example={entry.example} entry={{ headword, fieldId, dictionaryId }} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The star's touch target extends into the card's padding.
  headwordRow: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  headword: { flex: 1 },
  sense: { gap: 8, marginTop: 4 },
});
