const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

export const DEFAULT_TIMINGS = {
  /** Between the starts of two calls to MLIT. */
  callGapMs: SECOND,
  /** Ends during the app's last attempt, which then gets the years that are at hand. */
  callTimeoutMs: 30 * SECOND,
  /** How long a request waits for MLIT before it gets 503. The app gives up at 15 s. */
  patienceMs: 12 * SECOND,
  /** How long MLIT is left alone after it refuses a call without saying for how long. */
  pauseMs: MINUTE,
  /** Before a failed year is asked for again. Shorter than the app's two retries. */
  retryMs: 3 * SECOND,
  /** The same, where there is an old copy to serve meanwhile. */
  refreshRetryMs: 5 * MINUTE,
  fillingYearMs: DAY,
  settledYearMs: 30 * DAY,
};

export type Timings = typeof DEFAULT_TIMINGS;
