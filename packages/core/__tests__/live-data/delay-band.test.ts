import { expect, test } from 'vitest';
import { getDelayBand } from '../../src';

test.each([
  [1.199, 'normal'],
  [1.2, 'slow'],
  [1.499, 'slow'],
  [1.5, 'delayed'],
  [2, 'delayed'],
  [2.001, 'severe'],
])('ratio %f is %s', (ratio, expectedBand) => {
  expect(getDelayBand(ratio)).toBe(expectedBand);
});
