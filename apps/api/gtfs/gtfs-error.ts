import * as z from 'zod';

/** A GTFS feed that cannot be imported. The message ends with that of `cause`. */
export class GtfsError extends Error {
  override name = 'GtfsError';

  constructor(message: string, cause?: unknown) {
    super(cause instanceof Error ? `${message}: ${describeCause(cause)}` : message);
  }
}

function describeCause(cause: Error): string {
  if (!(cause instanceof z.ZodError)) return cause.message;
  return cause.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}
