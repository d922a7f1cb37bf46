import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { getButton, getSheet } from "./common";

export const LOGO_RGBA = [234, 88, 12, 255];

export function decodeQr(image: PNG) {
  const code = jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
  if (!code) throw new Error("The image contains no readable QR code");
  const { topLeftCorner, bottomRightCorner } = code.location;
  const center = {
    x: (topLeftCorner.x + bottomRightCorner.x) / 2,
    y: (topLeftCorner.y + bottomRightCorner.y) / 2,
  };
  return { url: code.data, center };
}

export function getPixel(image: PNG, { x, y }: { x: number; y: number }) {
  const offset = (Math.round(y) * image.width + Math.round(x)) * 4;
  return [...image.data.subarray(offset, offset + 4)];
}

/** Saves the named swatches, with a logo filled with `LOGO_RGBA`. */
export async function saveAppearance(page: Page, foreground: string, background: string) {
  await getButton(page, /^Colours and logo/).click();
  await page.getByRole("radio", { name: foreground }).click();
  await page.getByRole("radio", { name: background }).click();
  const logo = new PNG({ width: 64, height: 64 });
  logo.data.fill(Buffer.from(LOGO_RGBA));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose image").click(),
  ]);
  await fileChooser.setFiles({ name: "logo.png", mimeType: "image/png", buffer: PNG.sync.write(logo) });
  await expect(getButton(page, "Remove")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** Saves the image of the code whose sheet is open. */
export async function saveQrImage(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(getSheet(page), "Save image").click(),
  ]);
  return PNG.sync.read(await readFile(await download.path()));
}
