import { lines } from '@pylon/core/test/network-fixture';
import { getContrastRatio, getReadableTextColor } from '@/utils/contrast';

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#FFFFFF', 21],
    ['#FFFFFF', '#767676', 4.54],
    ['#009CDE', '#009CDE', 1],
  ])('rates %s against %s as %d', (firstColor, secondColor, expectedRatio) => {
    expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio);
  });
});

describe('getReadableTextColor', () => {
  it.each(lines)('meets WCAG AA on the $name Line badge', ({ color }) => {
    expect(getContrastRatio(getReadableTextColor(color), color)).toBeGreaterThanOrEqual(4.5);
  });
});
