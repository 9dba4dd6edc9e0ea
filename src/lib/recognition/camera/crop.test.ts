import { dragCrop, getUploadSize, toPixelRectangle } from "./crop";

const DISPLAYED_SIZE = { width: 400, height: 400 };
const CROP = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test.each([
  ["a corner moves both its edges", [105, 95], [45, 55], { left: 0.1, top: 0.15 }],
  ["an edge moves that edge only", [300, 200], [360, 250], { right: 0.9 }],
  ["an edge stops at the photo's border", [200, 300], [200, 900], { bottom: 1 }],
  ["an edge stops short of the opposite one", [100, 200], [390, 200], { left: 0.69 }],
  ["the inside moves the crop within the photo", [200, 200], [900, 200], { left: 0.5, right: 1 }],
  ["the outside changes nothing", [20, 100], [60, 160], {}],
])("dragging %s", (_description, [fromX, fromY], [toX, toY], expectedChange) => {
  const crop = dragCrop(CROP, DISPLAYED_SIZE, { x: fromX, y: fromY }, { x: toX, y: toY });

  expect(crop).toEqual({ ...CROP, ...expectedChange });
});

test("rounding never takes a rectangle outside the photo", () => {
  const crop = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  expect(toPixelRectangle(crop, { width: 101, height: 1 })).toEqual({
    originX: 51,
    originY: 0,
    width: 50,
    height: 1,
  });
});

test.each([
  [4032, 3024, 1600, 1200],
  [1000, 4000, 400, 1600],
  [640, 90, 640, 90],
  [8000, 1, 1600, 1],
])("a crop of %i × %i is uploaded at %i × %i", (width, height, expectedWidth, expectedHeight) => {
  expect(getUploadSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
