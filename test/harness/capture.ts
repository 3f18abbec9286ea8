import type { Page } from '@playwright/test';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MAX_CAPTURE_ATTEMPTS = 8;
const CAPTURE_INTERVAL_MS = 200;
const MAX_FULL_HEIGHT = 4_000;

/** Captures the page once two consecutive frames are equal; a spinner ends the wait by count. */
export async function captureStableFrame(page: Page, scale: 'css' | 'device'): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let frame: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot({ scale, animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** The height of the content that the frontmost scroll view has outside its viewport. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    for (; element; element = element.parentElement) {
      const canScroll = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
      if (canScroll) return element.scrollHeight - element.clientHeight;
    }
    return 0;
  });
}

/** Writes `basePath`.png and, for a screen that scrolls, its whole content to `basePath`.full.png. */
export async function saveScreenshots(page: Page, basePath: string): Promise<void> {
  await mkdir(path.dirname(basePath), { recursive: true });
  await page.mouse.move(0, 0);
  await writeFile(`${basePath}.png`, await captureStableFrame(page, 'device'));

  await rm(`${basePath}.full.png`, { force: true });
  const overflow = await measureOverflow(page);
  if (overflow === 0) return;
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
  await writeFile(`${basePath}.full.png`, await captureStableFrame(page, 'css'));
}
