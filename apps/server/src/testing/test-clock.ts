import type { Clock } from '../clock';

/** An instant on India's clock, such as `ist('2027-01-08 19:00')`. */
export function ist(wallClock: string): number {
  return Date.parse(`${wallClock.replace(' ', 'T')}+05:30`);
}

export const FRIDAY_EVENING = ist('2027-01-08 19:00');

/** Stands still unless moved, or made with `running` for tests in which an app watches it. */
export class TestClock implements Clock {
  private base: number;
  private setAt = Date.now();

  constructor(
    start = FRIDAY_EVENING,
    private readonly running = false,
  ) {
    this.base = start;
  }

  now(): number {
    return this.base + (this.running ? Date.now() - this.setAt : 0);
  }

  set(instant: number): void {
    this.base = instant;
    this.setAt = Date.now();
  }

  advance(milliseconds: number): void {
    this.set(this.now() + milliseconds);
  }
}
