import { createStore } from 'zustand/vanilla';

import { type Clock, systemClock } from '@/services/clock/clock';

/** Adds an offset to `baseClock`. With a constant `baseClock` it moves only when it is adjusted. */
export class AdjustableClock implements Clock {
  readonly store = createStore(() => ({ offsetMs: 0 }));

  constructor(private readonly baseClock: Clock = systemClock) {}

  getTime(): number {
    return this.baseClock.getTime() + this.store.getState().offsetMs;
  }

  /** A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void {
    this.store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
  }

  resetTime(): void {
    this.store.setState({ offsetMs: 0 });
  }
}
