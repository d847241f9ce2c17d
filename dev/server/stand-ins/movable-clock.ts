/** Runs like the real clock until it is stopped, and can be moved either way. */
export function createMovableClock() {
  let offsetMs = 0;
  let stoppedAtMs: number | undefined;
  return {
    now: () => new Date((stoppedAtMs ?? Date.now()) + offsetMs),
    advance(ms: number) {
      offsetMs += ms;
    },
    /** From here on only `advance` moves it, so that a test can stand on either side of a deadline. */
    stop() {
      stoppedAtMs ??= Date.now();
    },
  };
}
