export function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

/** Runs a script's main function, and reports a failure as one message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    printError(error);
    process.exitCode = 1;
  }
}

export function requireOption<Values, Name extends keyof Values & string>(
  values: Values,
  name: Name,
  usage: string
): NonNullable<Values[Name]> {
  const value = values[name];
  if (!value) throw new Error(`--${name} is required. ${usage}`);
  return value;
}
