import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildPrediction, buildTrainPosition } from '@/test/stub-builders';

async function trackFavoriteTrain(trainLabel: RegExp) {
  await pressButton(/^Commute/);
  await pressButton(trainLabel);
  await screen.findByRole('button', { name: 'Wrong train?', disabled: false });
}

test('check 6: one stop before the destination, a single "Time to get off" notification is sent', async () => {
  const app = await renderApp({
    favorites: [buildFavorite('Commute', ['RD A01 B03'])],
    settings: { alightStopsBefore: 1 },
    stub: { predictions: [buildPrediction({ minutes: 1 })], trains: [buildTrainPosition()] },
  });
  const listPrompts = () => app.listDeliveredTitles().filter(title => title.startsWith('Time to get off'));
  async function advanceTrain() {
    // One refresh interval per stop keeps the data live, so that no scheduled estimate falls due first.
    app.server.trains[0]!.secondsToNext = 20;
    app.server.advanceTrain('T1');
    await app.refresh();
  }
  await trackFavoriteTrain(/^Red Line to Glenmont/);
  await advanceTrain();
  await advanceTrain();
  expect(app.getSession()?.state).toBe('onboard');
  expect(listPrompts()).toEqual([]);

  await advanceTrain();
  expect(listPrompts()).toEqual(['Time to get off']);

  await app.refresh();
  app.advanceTime(5);
  expect(listPrompts()).toEqual(['Time to get off']);
});

test('check 7: a transfer wait of 3 minutes reads "Wait 3 min – hurry"', async () => {
  await renderApp({
    favorites: [buildFavorite('Commute', ['OR C05 C01', 'RD A01 B03'])],
    stub: {
      // The Orange train reaches Metro Center at minute 8, and the walk takes 2 minutes.
      predictions: [
        buildPrediction({ trainId: 'O1', lineId: 'OR', stationId: 'C05', endStationId: 'D13', minutes: 4 }),
        buildPrediction({ trainId: 'R1', minutes: 13 }),
      ],
    },
  });

  await trackFavoriteTrain(/^Orange Line to New Carrollton/);

  expect(await screen.findByText('Wait 3 min – hurry')).toBeOnTheScreen();
});
