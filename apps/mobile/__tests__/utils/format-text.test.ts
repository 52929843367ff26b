import { formatCount, formatList, joinLabelParts } from '@/utils/format-text';

it.each([
  [0, '0 stops'],
  [1, '1 stop'],
  [2, '2 stops'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'stop')).toBe(expected);
});

it.each([
  [['Red'], 'Red'],
  [['Red', 'Blue'], 'Red and Blue'],
  [['Red', 'Blue', 'Green'], 'Red, Blue and Green'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('joinLabelParts omits empty parts', () => {
  expect(joinLabelParts(['Vienna', false, '', undefined, 'live'])).toBe('Vienna, live');
});
