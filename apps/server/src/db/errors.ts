/** The database cannot be reached, or went away during the query. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super('The database is not reachable', { cause });
  }
}

interface SqlError {
  code?: string;
  constraint?: string;
}

export function violates(constraint: string, error: unknown): boolean {
  return (error as SqlError).constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return (error as SqlError).code === '40P01';
}
