import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes a screenshot, as a camera would, with a library unrelated to the app's encoder. */
export async function decodeQrCode(image: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await image.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`No QR code found in the ${width}x${height} screenshot`);
  return code.data;
}
