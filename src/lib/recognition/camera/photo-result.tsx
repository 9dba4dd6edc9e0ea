import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ButtonDock } from "@/src/lib/components/button-dock";
import { Card, ListCardItem } from "@/src/lib/components/card";
import { CopyButton } from "@/src/lib/components/copy-button";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { openLookupSheet } from "@/src/lib/lookup/navigation";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { spacing } from "@/src/lib/theme/metrics";

import { fitSize } from "../geometry";
import type { RecognizedImage, RecognizedWord } from "../requests";
import type { Photo } from "./photo";
import { PhotoFrame } from "./photo-frame";
import { splitSentences } from "./recognized-text";
import { WordOverlay } from "./word-overlay";

const MAX_PHOTO_HEIGHT_FRACTION = 0.5;

interface PhotoResultProps {
  photo: Photo;
  image: RecognizedImage;
  onCropAgain: () => void;
}

/** The cropped photo and its text. A word in either opens the lookup sheet. */
export function PhotoResult({ photo, image, onCropAgain }: PhotoResultProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const sentences = useMemo(() => splitSentences(image.text), [image]);
  const photoSize = fitSize(photo, {
    width: width - 2 * (spacing.gutter + spacing.cardPadding),
    height: height * MAX_PHOTO_HEIGHT_FRACTION,
  });

  function lookUpWord(word: RecognizedWord): void {
    const sentence = sentences.find(({ start, text }) => word.start < start + text.length);
    if (sentence) openLookupSheet(sentence.text, word.start - sentence.start);
  }

  const header = (
    <View>
      <View style={styles.cards}>
        <Card style={{ height: photoSize.height + 2 * spacing.cardPadding }}>
          <PhotoFrame
            photo={photo}
            padding={0}
            renderOverlay={(size) => (
              <WordOverlay
                image={image}
                scale={size.width / image.width}
                onWordPress={lookUpWord}
              />
            )}
          />
        </Card>
        {image.isPartial && (
          <Banner
            icon="timer-sand"
            tone="warning"
            message={t("recognition.camera.partial")}
            detail={t("recognition.camera.partialHint")}
          />
        )}
      </View>
      <SectionHeading title={t("recognition.camera.resultHeading")}>
        <CopyButton label={t("recognition.camera.copyText")} text={image.text} />
      </SectionHeading>
    </View>
  );

  return (
    <>
      <FlatList
        data={sentences}
        keyExtractor={({ start }) => String(start)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === sentences.length - 1}>
            <TappableText text={item.text} variant="gloss" style={styles.sentence} />
          </ListCardItem>
        )}
      />
      <ButtonDock>
        <Button
          variant="tonal"
          icon="crop"
          label={t("recognition.camera.cropAgain")}
          onPress={onCropAgain}
        />
        <Button
          icon="translate"
          label={t("recognition.camera.translateAll")}
          onPress={() => sendTextTo("translate", image.text)}
        />
      </ButtonDock>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  cards: { gap: spacing.cardGap },
  sentence: { paddingVertical: 10, lineHeight: 32 },
});
