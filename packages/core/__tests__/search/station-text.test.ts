import { expect, test } from 'vitest';
import { normalizeStationText } from '../../src';

test.each([
  ['letter case', 'METRO center', 'metro center'],
  ['punctuation and spacing', '  Stadium–Armory. ', 'stadium armory'],
  ['a straight apostrophe', "L'Enfant", 'lenfant'],
  ['a curly apostrophe', 'L’Enfant', 'lenfant'],
  ['accents', 'Viénna', 'vienna'],
  ['full-width letters', 'ＤＣＡ', 'dca'],
  ['abbreviations', 'Mt. Vernon Sq', 'mount vernon square'],
])('normalization removes %s', (_, text, expected) => {
  expect(normalizeStationText(text)).toBe(expected);
});

test('an abbreviation inside a longer word is not expanded', () => {
  expect(normalizeStationText('Stadium')).toBe('stadium');
});
