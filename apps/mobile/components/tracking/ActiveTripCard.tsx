export function ActiveTripCard(_props: { onPress: () => void }): null {
  return null;
}
