import type { Locator, Page } from "@playwright/test";

type Position = [x: number, y: number];

/** Renders `html` as a printed page and returns a PNG of it. */
export async function renderPhoto(page: Page, html: string): Promise<Buffer> {
  const photoPage = await page.context().newPage();
  await photoPage.setViewportSize({ width: 980, height: 760 });
  await photoPage.setContent(
    `<body style="margin: 60px; background: #f6f1e6; font: 46px/1.5 serif">${html}</body>`,
  );
  const photo = await photoPage.screenshot();
  await photoPage.close();
  return photo;
}

/** Presses `button` and answers the picker that it opens with `photo`. */
export async function choosePhoto(button: Locator, photo: Buffer): Promise<void> {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (await chooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer: photo });
}

/** Denies the camera and the microphone: granting one permission denies all others. */
export function denyMediaPermissions(page: Page): Promise<void> {
  return page.context().grantPermissions(["geolocation"]);
}

/** Drags through `positions`, which are in pixels from the top left corner of `element`. */
export async function dragPointer(element: Locator, positions: Position[]): Promise<void> {
  const { mouse } = element.page();
  const box = await element.boundingBox();
  for (const [index, [x, y]] of positions.entries()) {
    await mouse.move(box.x + x, box.y + y);
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

/** Returns points on a circle, anticlockwise from `startDegrees` to `endDegrees`. */
function buildArc([x, y]: Position, startDegrees: number, endDegrees: number): Position[] {
  const radius = 27;
  const stepCount = 10;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const degrees = startDegrees + ((endDegrees - startDegrees) * step) / stepCount;
    const radians = (degrees * Math.PI) / 180;
    return [x + radius * Math.cos(radians), y - radius * Math.sin(radians)];
  });
}

/** Writes the word "cell" on `canvas`. */
export async function writeCell(canvas: Locator): Promise<void> {
  await dragPointer(canvas, buildArc([90, 340], 45, 315));
  await dragPointer(canvas, [[135, 340], ...buildArc([160, 340], 0, 320)]);
  for (const x of [220, 262]) {
    await dragPointer(canvas, [
      [x, 262],
      [x - 3, 368],
    ]);
  }
}
