import { createContext, type ReactElement, use, useMemo, useState } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { Text, type TextProps } from "@/src/lib/components/text";
import { tokenizeText } from "@/src/lib/text/tokenizer";
import { useColors } from "@/src/lib/theme/theme";

import { findHeadwordOffsets, type HeadwordForms } from "./headword-occurrences";
import type { TextSubject } from "./lookup-request";
import { openLookupSheet } from "./navigation";

/** Handles a tap on a word. The lookup sheet overrides it to replace its own content. */
export const WordTapContext = createContext(openLookupSheet);

interface TappableTextProps extends Omit<TextProps, "children"> {
  text: string;
  /** The headword to set in bold. */
  highlight?: HeadwordForms;
  subject?: TextSubject;
}

/** English text in which every word opens the lookup sheet. */
export function TappableText({
  text,
  highlight,
  subject,
  ...textProps
}: TappableTextProps): ReactElement {
  const onWordTap = use(WordTapContext);
  const tokens = useMemo(() => tokenizeText(text), [text]);
  const boldOffsets = useMemo(
    () => (highlight ? findHeadwordOffsets(text, highlight) : new Set<number>()),
    [text, highlight],
  );

  return (
    <Text accessibilityLanguage="en" {...textProps}>
      {tokens.map((token) =>
        token.isWord ? (
          <Word
            key={token.start}
            text={token.text}
            isBold={boldOffsets.has(token.start)}
            onPress={() => onWordTap(text, token.start, subject)}
          />
        ) : (
          token.text
        ),
      )}
    </Text>
  );
}

interface WordProps {
  text: string;
  isBold: boolean;
  onPress: () => void;
}

function Word({ text, isBold, onPress }: WordProps): ReactElement {
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = { color: colors.accent, backgroundColor: colors.accentTint };
  // A native Text inherits the size and color of the surrounding text.
  return (
    <NativeText
      role="link"
      suppressHighlighting
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[isBold && styles.bold, isPressed && pressedStyle]}
    >
      {text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: "700" },
});
