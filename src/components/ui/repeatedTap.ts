const REPEAT_INTERVAL_MS = 350;
const REPEAT_DISTANCE = 20;

export interface Tap {
  pageX: number;
  pageY: number;
  timeMs: number;
  /** Set for a control that counts each tap, such as a stepper. */
  isRepeatable?: boolean;
}

/**
 * Returns a function that records a tap, and reports whether it repeats the previous one. It
 * compares positions and not controls, because the first tap can move another control there.
 */
export function createRepeatedTapDetector(): (tap: Tap) => boolean {
  let previousTap: Tap | undefined;
  return (tap) => {
    // A press from a keyboard or a screen reader has no position.
    if (!tap.pageX && !tap.pageY) return false;
    const isRepeated =
      previousTap !== undefined &&
      !(previousTap.isRepeatable && tap.isRepeatable) &&
      Math.abs(tap.timeMs - previousTap.timeMs) < REPEAT_INTERVAL_MS &&
      Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < REPEAT_DISTANCE;
    previousTap = tap;
    return isRepeated;
  };
}
