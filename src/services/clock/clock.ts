export interface Clock {
  /** Wall-clock time in Unix milliseconds. It can jump in both directions. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
