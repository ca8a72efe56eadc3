import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Database and SMTP errors quote addresses and row values, so production keeps only their kind. */
function withoutQuotedData(error: Error & { code?: unknown }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    code: error.code,
    frames,
    cause: error.cause instanceof Error ? withoutQuotedData(error.cause) : undefined,
  };
}

export function createLog(production: boolean, to: DestinationStream = process.stderr): Log {
  const options = production ? { serializers: { err: withoutQuotedData } } : { level: 'warn' };
  return pino(options, to);
}
