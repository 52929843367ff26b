import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits an error's own properties: pg puts row values in `detail`, and body-parser the request in `body`. */
function serializeError(error: Error): object {
  const { type, message, stack } = pino.stdSerializers.err(error);
  return { type, message, stack };
}

/** Writes one JSON object per line to `destination`, by default standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination
  );
}
