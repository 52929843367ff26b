import { lines } from '@pylon/core/test/network-fixture';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './render-app';

/** Under Jest the picker renders every row, so a test is faster when the stub serves only the lines it needs. */
export function listStubLines(...lineIds: string[]) {
  return lines.filter(line => lineIds.includes(line.id));
}

/** On Plan Trip, opens the picker of the field `label` and types `queryText`. */
export async function searchInPicker(label: 'From' | 'To', queryText: string) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(await screen.findByLabelText('Search stations'), queryText);
}

export async function chooseStation(label: 'From' | 'To', name: string) {
  await searchInPicker(label, name);
  await pressButton(new RegExp(`^${name}, `));
}

/** Goes from Home to Plan Trip and fills in both stations. */
export async function enterTrip(originName: string, destinationName: string) {
  await pressButton('Plan a trip');
  await chooseStation('From', originName);
  await chooseStation('To', destinationName);
}

/** On Route Choice, submits `name` for the selected route. */
export async function saveFavorite(name: string) {
  await pressButton('Save as favorite');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save');
}
