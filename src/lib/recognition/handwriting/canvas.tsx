import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { DragArea } from "../drag-area";
import { appendPoint, buildStrokePath, type Stroke } from "./strokes";

const BASELINE_POSITION = "58%";
const STROKE_WIDTH = 5;

interface CanvasProps {
  strokes: Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

export function Canvas({ strokes, onStrokeEnd }: CanvasProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={styles.canvas}>
      {strokes.length === 0 && (
        <Text color="secondaryText" isCentered selectable={false} style={styles.placeholder}>
          {t("recognition.handwriting.placeholder")}
        </Text>
      )}
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="6%"
          x2="94%"
          y1={BASELINE_POSITION}
          y2={BASELINE_POSITION}
          stroke={colors.divider}
          strokeWidth={2}
          strokeDasharray="8 7"
        />
        <StrokesPath strokes={strokes} />
      </Svg>
      <ActiveStrokeLayer onStrokeEnd={onStrokeEnd} />
    </Card>
  );
}

/** Holds the stroke in progress, so that a move renders this component only. */
function ActiveStrokeLayer({ onStrokeEnd }: Pick<CanvasProps, "onStrokeEnd">): ReactElement {
  const { t } = useTranslation();
  // The release may arrive before the last moves have rendered.
  const latestStroke = useRef<Stroke>([]);
  const [renderedStroke, setRenderedStroke] = useState<Stroke>([]);

  function setStroke(stroke: Stroke): void {
    latestStroke.current = stroke;
    setRenderedStroke(stroke);
  }

  function endStroke(): void {
    onStrokeEnd(latestStroke.current);
    setStroke([]);
  }

  return (
    <DragArea
      accessible
      role="img"
      aria-label={t("recognition.handwriting.canvas")}
      onDragStart={(point) => setStroke(appendPoint([], point))}
      onDragMove={(point) => setStroke(appendPoint(latestStroke.current, point))}
      onDragEnd={endStroke}
      style={StyleSheet.absoluteFill}
    >
      <Svg aria-hidden width="100%" height="100%">
        <StrokesPath strokes={[renderedStroke]} />
      </Svg>
    </DragArea>
  );
}

function StrokesPath({ strokes }: Pick<CanvasProps, "strokes">): ReactElement {
  return (
    <Path
      d={strokes.map(buildStrokePath).join("")}
      fill="none"
      stroke={useColors().text}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: "hidden",
  },
  placeholder: { padding: spacing.cardPadding },
});
