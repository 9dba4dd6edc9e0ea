import type { ReactElement } from "react";

import { Text } from "@/src/lib/components/text";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import { listWords } from "@/src/lib/text/tokenizer";

// Longer headwords, such as chemical names, are set smaller so that they fill fewer lines.
const MAX_FULL_SIZE_LENGTH = 24;

interface HeadwordTitleProps {
  headword: string;
  variant: "headword" | "heading";
}

/** A headword as a heading. The words of a multi-word term are tappable. */
export function HeadwordTitle({ headword, variant }: HeadwordTitleProps): ReactElement {
  const textProps = {
    role: "heading",
    variant: headword.length > MAX_FULL_SIZE_LENGTH ? "title" : variant,
    isBold: true,
  } as const;
  return listWords(headword).length > 1 ? (
    <TappableText text={headword} {...textProps} />
  ) : (
    <Text accessibilityLanguage="en" selectable {...textProps}>
      {headword}
    </Text>
  );
}
