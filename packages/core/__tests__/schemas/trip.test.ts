import { expect, test } from 'vitest';
import { tripNameSchema } from '../../src';

test('a name is trimmed', () => {
  expect(tripNameSchema.parse('  Home to Work \n')).toBe('Home to Work');
});

test('a name of only spaces is rejected', () => {
  expect(tripNameSchema.safeParse('   ').error?.issues[0]?.message).toBe('Enter a name');
});

test('a name of 40 multi-code-point emoji is accepted', () => {
  expect(tripNameSchema.safeParse('👩‍👩‍👧'.repeat(40)).success).toBe(true);
});

test('a name of 41 characters is rejected', () => {
  expect(tripNameSchema.safeParse('a'.repeat(41)).error?.issues[0]?.message).toBe('Use 40 characters or fewer');
});

test('a name of one character with thousands of combining marks is too long', () => {
  const { error } = tripNameSchema.safeParse(`e${'\u0301'.repeat(5000)}`);

  expect(error?.issues).toMatchObject([{ message: 'Use 40 characters or fewer' }]);
});
