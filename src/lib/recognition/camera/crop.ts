import { clamp, fitSize, type Point, type Size } from "../geometry";

/** The edges of a rectangle, as fractions of the photo's width and height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
/** The distance on screen within which a touch drags an edge. */
export const EDGE_HIT_SLOP = 24;
const MIN_DISPLAYED_LENGTH = 24;
const MAX_UPLOAD_SIDE_PIXELS = 1_600;

/** The crop along one axis, in screen units. `limit` is the photo's length on that axis. */
interface Span {
  start: number;
  end: number;
  limit: number;
}

/**
 * Returns `crop` after a drag over a photo displayed at `size`. A drag from an edge or a corner
 * resizes it, one from inside moves it, and one from outside changes nothing.
 */
export function dragCrop(crop: Crop, { width, height }: Size, from: Point, to: Point): Crop {
  let horizontal = { start: crop.left * width, end: crop.right * width, limit: width };
  let vertical = { start: crop.top * height, end: crop.bottom * height, limit: height };
  if (!isNearSpan(horizontal, from.x) || !isNearSpan(vertical, from.y)) return crop;

  const horizontalEdge = findEdge(horizontal, from.x);
  const verticalEdge = findEdge(vertical, from.y);
  if (horizontalEdge) horizontal = resizeSpan(horizontal, horizontalEdge, to.x - from.x);
  if (verticalEdge) vertical = resizeSpan(vertical, verticalEdge, to.y - from.y);
  if (!horizontalEdge && !verticalEdge) {
    horizontal = moveSpan(horizontal, to.x - from.x);
    vertical = moveSpan(vertical, to.y - from.y);
  }
  return {
    left: horizontal.start / width,
    top: vertical.start / height,
    right: horizontal.end / width,
    bottom: vertical.end / height,
  };
}

function isNearSpan({ start, end }: Span, position: number): boolean {
  return position >= start - EDGE_HIT_SLOP && position <= end + EDGE_HIT_SLOP;
}

function findEdge({ start, end }: Span, position: number): "start" | "end" | null {
  // The middle third of a short span belongs to no edge, so that a small crop can still be moved.
  const innerSlop = Math.min(EDGE_HIT_SLOP, (end - start) / 3);
  if (position <= start + innerSlop) return "start";
  return position >= end - innerSlop ? "end" : null;
}

function resizeSpan(span: Span, edge: "start" | "end", distance: number): Span {
  const minLength = Math.min(MIN_DISPLAYED_LENGTH, span.end - span.start);
  return edge === "start"
    ? { ...span, start: clamp(span.start + distance, 0, span.end - minLength) }
    : { ...span, end: clamp(span.end + distance, span.start + minLength, span.limit) };
}

function moveSpan({ start, end, limit }: Span, distance: number): Span {
  const offset = clamp(distance, -start, limit - end);
  return { start: start + offset, end: end + offset, limit };
}

/** Returns `crop` in whole pixels, inside a photo of `size` and at least one pixel a side. */
export function toPixelRectangle(
  crop: Crop,
  size: Size,
): Size & { originX: number; originY: number } {
  const originX = clamp(Math.round(crop.left * size.width), 0, size.width - 1);
  const originY = clamp(Math.round(crop.top * size.height), 0, size.height - 1);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(crop.right * size.width) - originX),
    height: Math.max(1, Math.round(crop.bottom * size.height) - originY),
  };
}

/** Scales `size` down to the server's limit. A smaller size is unchanged. */
export function getUploadSize(size: Size): Size {
  return fitSize(size, {
    width: Math.min(size.width, MAX_UPLOAD_SIDE_PIXELS),
    height: Math.min(size.height, MAX_UPLOAD_SIDE_PIXELS),
  });
}
