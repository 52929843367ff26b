/** A failure that the operator corrects in the environment. Its message is complete without a stack trace. */
export class ConfigurationError extends Error {
  override name = 'ConfigurationError';
}

/** Node.js reports a refused connection to a host with several addresses with a `code` but no message. */
export function describeSystemError(error: unknown): string | undefined {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}
