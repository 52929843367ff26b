import { screen } from '@testing-library/react-native';
import { renderApp } from '@/test/render-app';

test('acceptance 1: a fresh install shows the empty state and a Plan a trip button', async () => {
  await renderApp();

  expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan a trip' })).toBeEnabled();
});
