export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  pageX: number;
  pageY: number;
}

let recentTap: Tap | null = null;

/**
 * Records `tap` and returns whether it repeats the one just before it. The test is by position,
 * not by control: the first tap may have put another control under the finger.
 */
export function detectDoubleTap({ pageX, pageY }: Tap): boolean {
  // Keyboard and screen reader activations have no position.
  if (!pageX && !pageY) return false;
  if (
    recentTap &&
    Math.hypot(pageX - recentTap.pageX, pageY - recentTap.pageY) <= DOUBLE_TAP_DISTANCE
  ) {
    return true;
  }
  const tap = { pageX, pageY };
  recentTap = tap;
  setTimeout(() => {
    if (recentTap === tap) recentTap = null;
  }, DOUBLE_TAP_MS);
  return false;
}
