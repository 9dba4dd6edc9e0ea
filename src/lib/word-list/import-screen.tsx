import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { describeError } from "@/src/lib/api/describe-error";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ButtonDock } from "@/src/lib/components/button-dock";
import { Card } from "@/src/lib/components/card";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { Input } from "@/src/lib/components/text-field";
import { TopBar } from "@/src/lib/components/top-bar";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";
import { useServices } from "@/src/lib/platform/services";

import { ImportPreview } from "./import-preview";
import { MAX_MEGABYTES, MAX_ROW_COUNT, WordListError } from "./limits";
import { type MatchResult, matchWordList } from "./match-word-list";
import { readTextFile } from "./read-text-file";
import { useDraft } from "./use-draft";

type ListSource = "text" | "file";

const IMPORT_LIMITS = { megabytes: MAX_MEGABYTES, rowCount: MAX_ROW_COUNT };

/** Takes a pasted list or a file, and then shows its preview. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const { packs } = useInstalledPacks();
  const [draft, setDraft] = useDraft();

  async function matchSource(source: ListSource): Promise<MatchResult | null> {
    if (source === "text") return matchWordList(packs, draft);
    const file = await fileTransfer.pickTextFile();
    return file && matchWordList(packs, await readTextFile(file));
  }

  const {
    mutate,
    reset,
    data: result,
    error,
    isPending,
    variables: source,
  } = useMutation({ mutationFn: matchSource });

  function pruneDraft(): void {
    // The terms that were not found stay in the draft, to be corrected.
    if (source === "text") setDraft(result?.unknownTerms.join("\n") ?? "");
  }

  if (result) return <ImportPreview result={result} onEdit={reset} onImported={pruneDraft} />;
  return (
    <Screen>
      <TopBar title={t("favourites.import.title")} />
      <ScreenScrollView>
        {error && <ErrorBanner error={error} />}
        <Card style={styles.card}>
          <Text variant="caption" color="secondaryText">
            {t("favourites.import.label")}
          </Text>
          <Input
            aria-label={t("favourites.import.label")}
            placeholder={t("favourites.import.placeholder")}
            value={draft}
            onChangeText={setDraft}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
          <Text variant="caption" color="secondaryText">
            {t("favourites.import.hint", IMPORT_LIMITS)}
          </Text>
        </Card>
      </ScreenScrollView>
      <ButtonDock>
        <Button
          variant="text"
          icon="file-document-outline"
          label={t("favourites.import.chooseFile")}
          disabled={isPending}
          isPending={isPending && source === "file"}
          onPress={() => mutate("file")}
        />
        <Button
          label={t("favourites.import.preview")}
          disabled={isPending || draft.trim() === ""}
          isPending={isPending && source === "text"}
          onPress={() => mutate("text")}
        />
      </ButtonDock>
    </Screen>
  );
}

function ErrorBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const texts =
    error instanceof WordListError
      ? {
          message: t(`favourites.import.errors.${error.reason}.message`, IMPORT_LIMITS),
          detail: t(`favourites.import.errors.${error.reason}.detail`),
        }
      : { message: t("favourites.import.errors.unreadable"), detail: describeError(error) };
  return <Banner icon="alert-circle-outline" tone="error" {...texts} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10 },
  // A long list scrolls inside the input, so that an error above it stays in view.
  input: { flexGrow: 1, height: 120, padding: 0, textAlignVertical: "top" },
});
