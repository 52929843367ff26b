import { createStore, type StoreApi } from 'zustand/vanilla';

type RequestableScreen = 'Home' | 'Alerts' | 'TripTracker';

/** Lets code outside React open a screen. A request waits here until the navigator is ready, as on a cold start. */
export interface ScreenRequestState {
  requestedScreen: RequestableScreen | null;
  requestScreen: (screen: RequestableScreen) => void;
  clearRequest: () => void;
}

export function createScreenRequestStore(): StoreApi<ScreenRequestState> {
  return createStore<ScreenRequestState>(set => ({
    requestedScreen: null,
    requestScreen: screen => set({ requestedScreen: screen }),
    clearRequest: () => set({ requestedScreen: null }),
  }));
}
