import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/src/lib/theme/theme";

import { DragArea } from "../drag-area";
import type { Point, Size } from "../geometry";
import { type Crop, dragCrop, EDGE_HIT_SLOP } from "./crop";

const MAX_HANDLE_LENGTH = 20;

interface CropOverlayProps {
  /** The photo's size on screen. The overlay extends EDGE_HIT_SLOP beyond each side. */
  size: Size;
  crop: Crop;
  /** Called once, when a drag ends. */
  onChange: (crop: Crop) => void;
}

export function CropOverlay({ size, crop, onChange }: CropOverlayProps): ReactElement {
  const drag = useRef<{ from: Point; crop: Crop } | null>(null);
  const [draggedCrop, setDraggedCrop] = useState<Crop | null>(null);

  function startDrag(from: Point): void {
    drag.current = { from: toPhotoPoint(from), crop };
  }

  function moveDrag(to: Point): void {
    if (!drag.current) return;
    drag.current.crop = dragCrop(crop, size, drag.current.from, toPhotoPoint(to));
    setDraggedCrop(drag.current.crop);
  }

  function endDrag(): void {
    if (drag.current && drag.current.crop !== crop) onChange(drag.current.crop);
    setDraggedCrop(null);
  }

  return (
    <DragArea
      onDragStart={startDrag}
      onDragMove={moveDrag}
      onDragEnd={endDrag}
      style={StyleSheet.absoluteFill}
    >
      <CropRectangle size={size} crop={draggedCrop ?? crop} />
    </DragArea>
  );
}

function toPhotoPoint({ x, y }: Point): Point {
  return { x: x - EDGE_HIT_SLOP, y: y - EDGE_HIT_SLOP };
}

function CropRectangle({ size, crop }: Omit<CropOverlayProps, "onChange">): ReactElement {
  const colors = useColors();
  const { width, height } = size;
  const [left, right] = [crop.left * width, crop.right * width];
  const [top, bottom] = [crop.top * height, crop.bottom * height];
  const length = Math.min(MAX_HANDLE_LENGTH, (right - left) / 4, (bottom - top) / 4);

  const photoOutline = `M0 0H${width}V${height}H0Z`;
  const cropOutline = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const handles = [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right} ${top + length}V${top}h${-length}`,
    `M${left} ${bottom - length}V${bottom}h${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
    ...[top, bottom].map((y) => `M${(left + right - length) / 2} ${y}h${length}`),
    ...[left, right].map((x) => `M${x} ${(top + bottom - length) / 2}v${length}`),
  ].join("");
  const margin = EDGE_HIT_SLOP;
  const viewBox = `${-margin} ${-margin} ${width + 2 * margin} ${height + 2 * margin}`;

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox}>
      <Path d={photoOutline + cropOutline} fill={colors.scrim} fillRule="evenodd" />
      <Path d={cropOutline} fill="none" stroke={colors.accentFill} strokeWidth={1.5} />
      <Path
        d={handles}
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
