import { FRIDAY_EVENING } from '@crowd/core/testing';
import type { Clock } from '../clock';

export { FRIDAY_EVENING, ist } from '@crowd/core/testing';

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
