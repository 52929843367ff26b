import { buildAlert } from '@pylon/core/test/builders';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '@/test/render-app';
import { buildFavorite } from '@/test/stub-builders';
import type { StubState } from '@/test/stub-server';

const redAlert = buildAlert({ text: 'Signal problem' });
const greenAlert = buildAlert({ id: 'alert-2', lineIds: ['GR'], severity: 'suspension', text: 'Flooding' });

async function openAlerts(stub: Partial<StubState>, favorites = [buildFavorite('Work', ['RD A03 B03'])]) {
  const app = await renderApp({ stub, favorites });
  openTab('Alerts');
  return app;
}

async function listAlertLabels() {
  return (await screen.findAllByLabelText(/, Since /)).map(card => card.props.accessibilityLabel.replace(/\s/g, ' '));
}

it('lists only the alerts that affect a favorite', async () => {
  await openAlerts({ alerts: [redAlert, greenAlert] });
  expect(await listAlertLabels()).toEqual(['Delay, Red Line, Signal problem, Since 11:50 AM, Affects Work']);
});

it('lists every alert, most severe first, with the filter off', async () => {
  await openAlerts({ alerts: [redAlert, greenAlert] });
  await pressButton('Only my favorites');
  expect(await listAlertLabels()).toEqual([
    'Service suspended, Green Line, Flooding, Since 11:50 AM',
    'Delay, Red Line, Signal problem, Since 11:50 AM, Affects Work',
  ]);
});

it('offers the hidden alerts to a rider without favorites', async () => {
  await openAlerts({ alerts: [greenAlert] }, []);
  await pressButton('Show all alerts');
  expect(screen.getByText('Flooding')).toBeOnTheScreen();
});

it('labels a system-wide alert', async () => {
  await openAlerts({ alerts: [buildAlert({ lineIds: [] })] });
  expect(await screen.findByText('All lines · Since 11:50 AM')).toBeOnTheScreen();
});

it('reports a server error instead of an empty list', async () => {
  await openAlerts({ failures: { '/alerts': 503 } });
  await screen.findByText('Couldn’t load alerts');
  expect(screen.queryByText(/^No alerts/)).toBeNull();
});

it('loads the alerts on Retry', async () => {
  const app = await openAlerts({ alerts: [redAlert], failures: { '/alerts': 429 } });
  await screen.findByText('Stub error 429');
  app.server.failures = {};
  await pressButton('Retry');
  expect(await screen.findByText('Signal problem')).toBeOnTheScreen();
});

it('keeps the last alerts, with their age, after a restart in airplane mode', async () => {
  const app = await openAlerts({ alerts: [redAlert] });
  await screen.findByText('Signal problem');
  app.setAirplaneMode(true);
  app.advanceTime(5);
  await app.restart();
  openTab('Alerts');
  await screen.findByText('Offline');
  expect(screen.getByText('Last update 5 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Signal problem')).toBeOnTheScreen();
});
