/** A `startedAt` in the future, after a clock change, is outside the window. */
export function isWithinWindow(now, startedAt, durationMs) {
  return startedAt !== null && now >= startedAt && now < startedAt + durationMs;
}
