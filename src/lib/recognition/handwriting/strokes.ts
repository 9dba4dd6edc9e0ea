import type { Point } from "../geometry";

export type Stroke = Point[];

/** The server's limit. */
export const MAX_POINTS_PER_STROKE = 2_000;
const MIN_POINT_DISTANCE = 2;

/** Returns `stroke` itself if it is full, or if `point` is too close to its last point. */
export function appendPoint(stroke: Stroke, point: Point): Stroke {
  const last = stroke.at(-1);
  const isTooClose = last && Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE;
  if (isTooClose || stroke.length >= MAX_POINTS_PER_STROKE) return stroke;
  return [...stroke, { x: roundCoordinate(point.x), y: roundCoordinate(point.y) }];
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns SVG path data that curves through the segments' midpoints. One point gives a dot. */
export function buildStrokePath(stroke: Stroke): string {
  const [first] = stroke;
  if (!first) return "";
  const curves = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  });
  return `M${first.x} ${first.y}${curves.join("")}`;
}
