export const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 30;

export type TrialClock = { trialStartMs: number; trialUsedMs: number; lastSeenMs: number };

/** Sums the device clock's forward steps, so setting it back neither returns trial time nor pauses the trial. */
export function computeTrialUsedMs({ trialStartMs, trialUsedMs, lastSeenMs }: TrialClock, nowMs: number): number {
  // A clock that was reset to before the first launch jumps forward by years when it is corrected.
  const isClockCorrected = lastSeenMs < trialStartMs && nowMs >= trialStartMs;
  return isClockCorrected ? Math.max(trialUsedMs, nowMs - trialStartMs) : trialUsedMs + Math.max(0, nowMs - lastSeenMs);
}

/** Includes the current day: 30 on day 1, 1 on day 30 and 0 from day 31. */
export function countTrialDaysLeft(trialUsedMs: number): number {
  return Math.max(0, TRIAL_DAY_COUNT - Math.floor(trialUsedMs / MS_PER_DAY));
}
