import { appendPoint, buildStrokePath, MAX_POINTS_PER_STROKE } from "./strokes";

test("a point is rounded to one decimal", () => {
  expect(appendPoint([], { x: 10.3333, y: 20.6667 })).toEqual([{ x: 10.3, y: 20.7 }]);
});

test("a resting finger adds no points", () => {
  expect(appendPoint([{ x: 0, y: 0 }], { x: 1, y: 1 })).toHaveLength(1);
});

test("a stroke never exceeds the server's limit", () => {
  const stroke = Array(MAX_POINTS_PER_STROKE).fill({ x: 0, y: 0 });

  expect(appendPoint(stroke, { x: 50, y: 50 })).toHaveLength(MAX_POINTS_PER_STROKE);
});

test("a single point is drawn as a zero-length segment", () => {
  expect(buildStrokePath([{ x: 3, y: 4 }])).toBe("M3 4Q3 4 3 4");
});
