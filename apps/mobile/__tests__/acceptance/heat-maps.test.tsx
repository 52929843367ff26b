import { screen, within } from '@testing-library/react-native';
import { LIGHT_THEME } from '@/constants/theme';
import { openTab, renderApp } from '@/test/render-app';
import { buildSegment } from '@/test/stub-builders';

it('check 8: a segment with typical 120 s and current 250 s is colored severe', async () => {
  await renderApp({ stub: { segments: [buildSegment({ typicalSeconds: 120, currentSeconds: 250 })] } });

  openTab('HeatMaps');

  const segment = within(await screen.findByLabelText(/^Metro Center to Gallery Place, severe/));
  expect(segment.getByTestId('band-bar')).toHaveStyle({ backgroundColor: LIGHT_THEME.bandColors.severe });
  expect(segment.getByText('Severe')).toBeOnTheScreen();
});
