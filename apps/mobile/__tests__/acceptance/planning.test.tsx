import { buildOutage } from '@pylon/core/test/builders';
import { screen, within } from '@testing-library/react-native';
import { enterTrip, saveFavorite, searchInPicker } from '@/test/planning';
import { pressButton, renderApp } from '@/test/render-app';

test('check 2: the same station at both ends disables Find routes with an explanation', async () => {
  await renderApp();

  await enterTrip('Vienna', 'Vienna');

  expect(screen.getByLabelText('Find routes')).toBeDisabled();
  expect(screen.getByText('Choose two different stations')).toBeOnTheScreen();
});

test('check 3: a two-line trip saved as "Home to Work" appears on Home and survives a restart', async () => {
  const app = await renderApp();
  await enterTrip('Vienna', 'Union Station');
  await pressButton('Find routes');

  await saveFavorite('Home to Work');
  await pressButton('See it on Home');
  expect(await screen.findByLabelText(/^Home to Work, Vienna to Union Station/)).toBeOnTheScreen();

  await app.restart();
  expect(await screen.findByLabelText(/^Home to Work, Vienna to Union Station/)).toBeOnTheScreen();
});

test('check 9: an elevator outage is a warning on Route Choice and a badge in the picker', async () => {
  await renderApp({ stub: { outages: [buildOutage({ stationId: 'A01', unitType: 'elevator' })] } });
  await enterTrip('Vienna', 'Union Station');

  await pressButton('Find routes');
  expect(await screen.findByText('Metro Center: elevator outage')).toBeOnTheScreen();

  await pressButton('Back');
  await searchInPicker('To', 'Metro Center');
  expect(
    within(await screen.findByLabelText(/^Metro Center, .*elevator outage$/)).getByText('Outage')
  ).toBeOnTheScreen();
});
