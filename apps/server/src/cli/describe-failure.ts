import { DatabaseUnavailable } from '../db/errors';
import { OperatorError } from '../operator-error';

/** One line for what the operator can put right; the whole error for what only we can. */
export function describeFailure(error: unknown): unknown {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof DatabaseUnavailable) {
    const { message, code } = error.cause as NodeJS.ErrnoException;
    return `Cannot reach PostgreSQL at DATABASE_URL: ${message || code}`;
  }
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return `${message}. Stop what is using it, or set PORT.`;
  return syscall ? message : error;
}
