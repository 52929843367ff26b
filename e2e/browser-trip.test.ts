import { expect, test } from 'vitest';
import { withPreview } from '../scripts/preview/preview';
import { getControl, planTrip, pressControl, saveFavorite } from '../scripts/preview/rider-actions';

test('a rider plans, saves, reopens and rides a trip', () =>
  withPreview({ viewport: { width: 390, height: 844 } }, async ({ page, advanceTimeUntil }) => {
    await planTrip(page, 'Vienna', 'Union Station');
    await saveFavorite(page, 'Home to Work');
    await page.reload();
    await pressControl(page, /^Home to Work/);
    await pressControl(page, /^Orange Line to/);
    await getControl(page, 'Stop tracking').waitFor();
    await advanceTimeUntil(getControl(page, 'Back to Home'));

    const notifications = await page.evaluate('pushGateway.deliveredNotifications');
    expect(notifications.map(notification => notification.title)).toEqual([
      expect.stringMatching(/^Your train is/),
      expect.stringMatching(/^Transfer/),
      expect.stringMatching(/^Time to get off/),
      expect.stringMatching(/have arrived$/),
    ]);
    expect(await page.pageErrors()).toEqual([]);
  }));
