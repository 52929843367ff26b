/** Returns the element at `index`, which counts from the end when negative. Throws if there is none. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index < 0 ? elements.length + index : index];
  if (element === undefined) throw new RangeError(`Index ${index} is out of range for length ${elements.length}`);
  return element;
}

/** Returns the index of the first element of `sortedValues` that is at least `minimum`, or the length if none is. */
export function findLowerBound(sortedValues: readonly number[], minimum: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedValues[middle] ?? Infinity) < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Equivalent to `Map.groupBy`, which Node.js 20 lacks. */
export function groupBy<Element, Key>(
  elements: Iterable<Element>,
  getKey: (element: Element) => Key
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}
