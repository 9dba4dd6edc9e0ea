import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { Input } from "@/src/lib/components/text-field";
import { InputButtons } from "@/src/lib/recognition/input-buttons";
import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { FieldChips } from "./field-chips";
import type { SearchInput } from "./use-search-input";

export function SearchDock({ input }: { input: SearchInput }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  const inputRef = useRef<TextInput>(null);

  function clearInput() {
    input.submitText("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.dock}>
      <FieldChips />
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name="magnify" color="secondaryText" />
        <Input
          ref={inputRef}
          role="searchbox"
          aria-label={t("search.input.label")}
          placeholder={t("search.input.placeholder")}
          value={input.text}
          onChangeText={input.changeText}
          onSubmitEditing={() => input.submitText(input.text)}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
        {input.text === "" ? (
          <InputButtons />
        ) : (
          <IconButton icon="close" label={t("search.input.clear")} onPress={clearInput} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 2, paddingTop: 4, paddingBottom: 8 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.cardPadding,
    paddingRight: 6,
    borderRadius: radii.search,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 10,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
