import type { BoardPeriod, City } from '@crowd/core';
import type { Db } from '../db/open';
import type { Work } from '../db/transact';
import type { Bus } from '../realtime/bus';
import { Ranking } from './ranking';
import { standingsAt } from './standings';

type Board = Record<BoardPeriod, Ranking>;

/** Call when someone joins or leaves a board: by hiding, moving city, suspension or deletion. */
export function restand(work: Work, userId: string): void {
  work.publish({ kind: 'standing-changed', userId });
}

/** Each city's board, summed once per cut-off and then kept current from the bus. */
export class Boards {
  private readonly boards = new Map<City, { cutOff: number; board: Promise<Board> }>();

  constructor(
    private readonly db: Db,
    bus: Bus,
  ) {
    bus.subscribe((message) => {
      if (message.kind === 'missed') this.boards.clear();
      if (message.kind !== 'standing-changed') return;
      for (const [city, { cutOff, board }] of this.boards) {
        this.keep(city, cutOff, this.amend(board, city, cutOff, message.userId));
      }
    });
  }

  of(city: City, cutOff: number): Promise<Board> {
    const kept = this.boards.get(city);
    return kept?.cutOff === cutOff ? kept.board : this.keep(city, cutOff, this.load(city, cutOff));
  }

  private keep(city: City, cutOff: number, board: Promise<Board>): Promise<Board> {
    this.boards.set(city, { cutOff, board });
    board.catch(() => this.boards.delete(city));
    return board;
  }

  private async load(city: City, cutOff: number): Promise<Board> {
    const standings = await standingsAt(this.db, city, cutOff);
    return { week: new Ranking('week', standings), all: new Ranking('all', standings) };
  }

  /** Waits for any load under way, which may have read the person before the change. */
  private async amend(
    loading: Promise<Board>,
    city: City,
    cutOff: number,
    userId: string,
  ): Promise<Board> {
    const board = await loading;
    const [standing] = await standingsAt(this.db, city, cutOff, userId);
    for (const ranking of Object.values(board)) ranking.replace(userId, standing);
    return board;
  }
}
