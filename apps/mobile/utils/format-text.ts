/** Formats a count with a regular noun: "1 stop", "6 stops". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `items` as "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length <= 2 ? items.join(' and ') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty `parts` into one accessibility label. Screen readers pause at each comma. */
export function joinLabelParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
