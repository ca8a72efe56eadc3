import type { BoardPeriod } from '@crowd/core';
import { byRank, type Standing } from './standings';

/** A city's standings for one period, in rank order. People with no XP in it are left out. */
export class Ranking {
  private readonly compare: ReturnType<typeof byRank>;
  private readonly ordered: Standing[];
  private readonly byUser: Map<string, Standing>;

  constructor(
    private readonly period: BoardPeriod,
    standings: Standing[],
  ) {
    this.compare = byRank(period);
    this.ordered = standings.filter((standing) => standing[period] > 0).sort(this.compare);
    this.byUser = new Map(this.ordered.map((standing) => [standing.userId, standing]));
  }

  /** With no new standing, the person leaves the board. */
  replace(userId: string, standing: Standing | undefined): void {
    const old = this.byUser.get(userId);
    if (old) this.ordered.splice(this.countAhead(old), 1);
    this.byUser.delete(userId);
    if (!standing?.[this.period]) return;
    this.ordered.splice(this.countAhead(standing), 0, standing);
    this.byUser.set(userId, standing);
  }

  top(limit: number, leftOut: ReadonlySet<string>): Standing[] {
    const enough = this.ordered.slice(0, limit + leftOut.size);
    return enough.filter(({ userId }) => !leftOut.has(userId)).slice(0, limit);
  }

  /** Ranks close up over those left out, since a gap would give a block away. */
  rankOf(standing: Standing, leftOut: ReadonlySet<string>): number {
    const skipped = [...leftOut]
      .map((userId) => this.byUser.get(userId))
      .filter((other) => other && this.compare(other, standing) < 0);
    return 1 + this.countAhead(standing) - skipped.length;
  }

  private countAhead(standing: Standing): number {
    let [low, high] = [0, this.ordered.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.compare(this.ordered[middle] as Standing, standing) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
