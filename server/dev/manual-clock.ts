import type { Clock } from '../src/context.ts';

export interface ManualClock extends Clock {
  setTime(instant: Date | string): void;
  advanceSeconds(seconds: number): void;
}

/** A clock that moves only when told to. */
export function createManualClock(initialInstant: Date | string): ManualClock {
  let time = new Date(initialInstant);
  return {
    getTime: () => time,
    setTime(instant) {
      time = new Date(instant);
    },
    advanceSeconds(seconds) {
      time = new Date(time.getTime() + seconds * 1000);
    },
  };
}
