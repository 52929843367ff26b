import { act, screen } from '@testing-library/react-native';

/** Pulls down the list with `testID`. React Native's mock of `RefreshControl` has no event to fire. */
export async function pullToRefresh(testID: string) {
  const list = await screen.findByTestId(testID);
  act(() => list.props.refreshControl.props.onRefresh());
}
