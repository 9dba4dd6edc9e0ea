import { setUpDevice } from "./support/device";
import {
  choosePhoto,
  denyMediaPermissions,
  dragPointer,
  renderPhoto,
  writeCell,
} from "./support/recognition";
import { expect, test } from "./support/test";

test("acceptance 11: a refused camera leaves the photo library on offer", async ({ page }) => {
  await setUpDevice(page);
  await denyMediaPermissions(page);
  await page.goto("/");

  await page.getByRole("button", { name: "Search by camera" }).click();

  await expect(page.getByText("No access to the camera")).toBeVisible();
  const photo = await renderPhoto(page, "router");
  await choosePhoto(page.getByRole("button", { name: "Choose from library" }), photo);
  await expect(page.getByRole("button", { name: "Recognise" })).toBeVisible();
});

test("a word on a cropped photo opens the lookup sheet", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await setUpDevice(page, ["it"]);
  await page.goto("/camera");
  const photo = await renderPhoto(page, `Bandwidth limits the link.${"<br>".repeat(7)}Footnote`);
  await choosePhoto(page.getByRole("button", { name: "Take a photo" }), photo);
  const image = page.getByLabel("Your photo");
  const { width, height } = await image.boundingBox();

  await dragPointer(image, [
    [width / 2, height],
    [width / 2, height / 2],
  ]);
  await page.getByRole("button", { name: "Recognise" }).click();

  await expect(page.getByRole("link")).toHaveText(["Bandwidth", "limits", "the", "link"]);
  const { x, y } = await image.boundingBox();
  await page.touchscreen.tap(x + 50, y + 32);
  await expect(page.getByRole("dialog").getByRole("heading", { name: "bandwidth" })).toBeVisible();
});

test("a handwritten word fills the search box", async ({ page }) => {
  await setUpDevice(page);
  await page.goto("/");
  await page.getByRole("button", { name: "Search by handwriting" }).click();

  await writeCell(page.getByLabel("Writing area"));
  await page.getByRole("button", { name: "Recognise" }).click();
  await page.getByRole("button", { name: "cell", exact: true }).click();

  await expect(page.getByRole("searchbox")).toHaveValue("cell");
});
