/** The rejection handler of a best-effort operation, such as a cache write, whose failure changes nothing. */
export function ignoreError(): undefined {
  return undefined;
}
