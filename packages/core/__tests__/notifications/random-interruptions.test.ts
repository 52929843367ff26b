import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestRide } from '../../test/test-ride';

const stepArbitrary = fc.record({
  gapSeconds: fc.integer({ min: 1, max: 600 }),
  isOnline: fc.boolean(),
  isRestart: fc.boolean(),
});

test('any sequence of suspensions, lost connections and restarts gives one "Time to get off"', () => {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), steps => {
    const ride = new TestRide();
    let minute = 0;
    for (const { gapSeconds, isOnline, isRestart } of steps) {
      minute += gapSeconds / 60;
      ride.isOnline = isOnline;
      if (isRestart) ride.restartApp();
      ride.resumeAt(minute);
    }

    expect(ride.suspendUntil(minute + 60).listDelivered('alight')).toHaveLength(1);
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
