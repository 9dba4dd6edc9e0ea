import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { FieldTag, Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import type { Sense } from "@/src/lib/dictionary/entry-types";

import { ModelWrittenMark } from "./model-written-mark";

interface SenseLineProps {
  sense: Pick<Sense, "pos" | "glossZh"> & Partial<Pick<Sense, "isModelWritten">>;
  /** The dictionary to name in a tag. */
  dictionaryId?: string;
  /** Colors the tag, where no heading names the field. */
  fieldId?: string;
  variant?: "gloss" | "title";
}

/** A part of speech, a gloss and the source dictionary, whose tag wraps below a long gloss. */
export function SenseLine({
  sense,
  dictionaryId,
  fieldId,
  variant = "gloss",
}: SenseLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.meaning}>
        {sense.pos !== "" && (
          <Text color="secondaryText" style={styles.partOfSpeech}>
            {sense.pos}
          </Text>
        )}
        <Text variant={variant} style={styles.gloss}>
          {sense.glossZh}
        </Text>
        {sense.isModelWritten && <ModelWrittenMark />}
      </View>
      {dictionaryId !== undefined && (
        <DictionaryTag dictionaryId={dictionaryId} fieldId={fieldId} />
      )}
    </View>
  );
}

interface DictionaryTagProps {
  dictionaryId: string;
  fieldId?: string;
}

function DictionaryTag({ dictionaryId, fieldId }: DictionaryTagProps): ReactElement {
  const label = useCatalogueNames().getDictionaryTitle(dictionaryId);
  return fieldId === undefined ? (
    <Tag label={label} />
  ) : (
    <FieldTag fieldId={fieldId} label={label} />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
    rowGap: 4,
  },
  meaning: { flexDirection: "row", alignItems: "baseline", flexGrow: 1, gap: 6, maxWidth: "100%" },
  partOfSpeech: { fontStyle: "italic" },
  gloss: { flexShrink: 1 },
});
