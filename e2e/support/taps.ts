import type { Locator, Page } from '@playwright/test';

const DOUBLE_TAP_INTERVAL_SECONDS = 0.2;

/**
 * Runs in the page. The app ignores a second tap at the same position, and Playwright clicks
 * faster than a person. This covers each clicked position briefly, so that `click` waits.
 */
export function delayRepeatedClicks(): void {
  addEventListener(
    'click',
    ({ clientX, clientY, shiftKey }) => {
      if (shiftKey) return;
      const cover = document.createElement('div');
      cover.style.cssText = `position: fixed; left: ${clientX - 21}px; top: ${clientY - 21}px;
        width: 42px; height: 42px; z-index: 2147483647; pointer-events: auto`;
      document.documentElement.append(cover);
      // An animation ends on time even while a test controls the page's timers.
      cover.animate([], 360).onfinish = (): void => cover.remove();
    },
    { capture: true },
  );
}

/** Sends two taps whose event times are 200 ms apart, however busy the machine is. */
export async function doubleTap(page: Page, target: Locator): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} has no bounding box`);
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + DOUBLE_TAP_INTERVAL_SECONDS]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
        button: 'left',
        clickCount: 1,
        // Shift turns `delayRepeatedClicks` off.
        modifiers: 8,
      });
    }
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_SECONDS * 1000);
  }
  await session.detach();
}
