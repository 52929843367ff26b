import { expect, test } from 'vitest';
import { reverseTrip } from '../../src';
import { buildTrip } from '../../test/builders';

test('a reversed trip rides the same track in the opposite direction', () => {
  const trip = buildTrip(['OR K08 C01', 'RD A01 A03'], { name: 'Commute' });

  expect(reverseTrip(trip)).toEqual(buildTrip(['RD A03 A01', 'OR C01 K08'], { id: trip.id, name: 'Commute' }));
});
