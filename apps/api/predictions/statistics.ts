export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function getMedian(values: number[]): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return getMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/**
 * Returns the larger of two uncertain times. When they are less than `uncertainty` apart either may turn out larger,
 * so the result exceeds both, by a quarter of `uncertainty` at most.
 */
export function getSmoothMaximum(first: number, second: number, uncertainty: number): number {
  const overlap = uncertainty - Math.abs(first - second);
  return Math.max(first, second) + (overlap > 0 ? overlap ** 2 / (4 * uncertainty) : 0);
}

/** Finds the first of the elements with the lowest finite cost. */
export function findMinimum<Element>(elements: Element[], getCost: (element: Element) => number): Element | undefined {
  const costs = elements.map(getCost);
  const minimumCost = Math.min(...costs);
  return Number.isFinite(minimumCost) ? elements[costs.indexOf(minimumCost)] : undefined;
}
