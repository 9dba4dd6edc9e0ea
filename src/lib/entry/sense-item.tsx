import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { ExampleBox } from "@/src/lib/lookup/example-box";
import type { SourcedSense } from "@/src/lib/lookup/merged-entry";
import { SenseLine } from "@/src/lib/lookup/sense-line";
import { TappableText } from "@/src/lib/lookup/tappable-text";

type SenseProps = Pick<SourcedSense, "entry" | "sense">;

interface SenseItemProps extends SenseProps {
  /** Hides the definition and examples until the sense is tapped. */
  isCollapsible: boolean;
}

export function SenseItem({ entry, sense, isCollapsible }: SenseItemProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDetails = sense.glossEn !== null || sense.examples.length > 0;
  const line = (
    <View style={styles.line}>
      <SenseLine sense={sense} dictionaryId={entry.dictionaryId} />
    </View>
  );

  if (!hasDetails) return line;
  return (
    <View>
      {isCollapsible ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <View style={styles.toggleLine}>{line}</View>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="secondaryText" />
        </Touchable>
      ) : (
        line
      )}
      {(isExpanded || !isCollapsible) && (
        <View style={styles.details}>
          <SenseDefinition entry={entry} sense={sense} />
          {sense.examples.map((example) => (
            <ExampleBox key={example.en} example={example} entry={entry} />
          ))}
        </View>
      )}
    </View>
  );
}

export function SenseDefinition({ entry, sense }: SenseProps): ReactElement | null {
  if (sense.glossEn === null) return null;
  return <TappableText text={sense.glossEn} subject={entry} color="secondaryText" />;
}

const styles = StyleSheet.create({
  line: { paddingVertical: 11 },
  toggle: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: -4 },
  toggleLine: { flex: 1 },
  details: { gap: 8, marginTop: -6, paddingBottom: 12 },
});
