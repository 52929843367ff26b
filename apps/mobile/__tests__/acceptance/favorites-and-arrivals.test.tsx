import { buildAlert } from '@pylon/core/test/builders';
import { screen, within } from '@testing-library/react-native';
import { listBoardRows, renderArrivals } from '@/test/arrivals';
import { pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildPrediction, buildScheduledPrediction } from '@/test/stub-builders';

const METRO_CENTER_TO_UNION_STATION = ['RD A01 B03'];

test('check 1: a fresh install shows "No saved trips yet" and a Plan a trip button', async () => {
  await renderApp();

  expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan a trip' })).toBeEnabled();
});

test('check 4: Arrivals lists 2 live trains, the divider and 2 scheduled trains, and hides the wrong-way train', async () => {
  const predictions = [
    buildPrediction({ trainId: 'T1', minutes: 2 }),
    buildPrediction({ trainId: 'T2', minutes: 3, endStationId: 'A15' }),
    buildPrediction({ trainId: 'T3', minutes: 7, cars: 6 }),
    buildScheduledPrediction({ minutes: 15 }),
    buildScheduledPrediction({ minutes: 23 }),
  ];

  await renderArrivals(METRO_CENTER_TO_UNION_STATION, { stub: { predictions } });

  expect(listBoardRows()).toEqual([
    'Red Line to Glenmont, 2 minutes, live, 8 cars, direct',
    'Red Line to Glenmont, 7 minutes, live, 6 cars, direct',
    'Scheduled',
    'Red Line to Glenmont, 15 minutes, scheduled, 12:15 PM, direct',
    'Red Line to Glenmont, 23 minutes, scheduled, 12:23 PM, direct',
  ]);
});

test('check 5: only the row of a Rush Hour Plus train shows the icon', async () => {
  const predictions = [
    buildPrediction({ trainId: 'T1', minutes: 2 }),
    buildPrediction({ trainId: 'T2', minutes: 7, isRushHourPlus: true }),
  ];

  await renderArrivals(METRO_CENTER_TO_UNION_STATION, { stub: { predictions } });

  expect(within(screen.getByLabelText(/7 minutes/)).getByTestId('rush-hour-plus-icon')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/2 minutes/)).queryByTestId('rush-hour-plus-icon')).not.toBeOnTheScreen();
});

test('check 10: the Arrivals banner does not show an alert on an unrelated line', async () => {
  const alerts = [
    buildAlert({ id: 'green', lineIds: ['GR'], severity: 'suspension', text: 'No Green Line service.' }),
    buildAlert({ id: 'red', lineIds: ['RD'], text: 'Red Line trains are single tracking.' }),
  ];

  await renderArrivals(METRO_CENTER_TO_UNION_STATION, { stub: { alerts } });

  expect(screen.getByText('Red Line trains are single tracking.')).toBeOnTheScreen();
  expect(screen.queryByText(/Green Line|more alert/)).not.toBeOnTheScreen();
});

test('check 11: in airplane mode a favorite shows the age of its data, and planning still works', async () => {
  const app = await renderArrivals(METRO_CENTER_TO_UNION_STATION, { stub: { predictions: [buildPrediction()] } });
  app.setAirplaneMode(true);
  app.advanceTime(2);
  await app.restart();

  await pressButton(/^Work/);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Last update 2 min ago')).toBeOnTheScreen();

  await pressButton('Back');
  for (const label of ['Plan a trip', /^From/, /^Vienna/, /^To,/, /^Union Station/, 'Find routes'])
    await pressButton(label);
  expect(await screen.findAllByText('1 transfer')).not.toHaveLength(0);
});

test('check 12: a favorite that is deleted after confirmation is removed from Home and the storage', async () => {
  const favorite = buildFavorite('Work', METRO_CENTER_TO_UNION_STATION);
  const app = await renderApp({ favorites: [favorite] });
  await pressButton('Edit favorites');
  await pressButton(/^Work/);

  await pressButton('Delete favorite');
  await screen.findByRole('header', { name: 'Edit favorites' });
  await pressButton('Back');

  expect(app.confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: 'Delete “Work”?' }));
  expect(await screen.findByLabelText('Plan a trip')).toBeOnTheScreen();
  expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();
  expect([...app.storage.items.values()].join()).not.toContain(favorite.id);
});
