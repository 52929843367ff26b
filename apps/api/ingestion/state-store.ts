import type { Alert, Outage } from '@pylon/core';
import type { StandardRoute } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import type { Calibration } from '../predictions/calibration';
import type { Forecast } from '../predictions/forecast';
import type { TrackingState } from '../tracking/tracking-state';

export interface FetchedRows<Row> {
  rows: Row[];
  fetchTime: number;
}

/** What the poller derives and shares with the other replicas. A field is replaced, never modified. */
export interface SharedState {
  gtfs?: GtfsDataset;
  standardRoutes?: StandardRoute[];
  calibration?: Calibration;
  trackingState?: TrackingState;
  forecast?: Forecast;
  alerts?: FetchedRows<Alert>;
  outages?: FetchedRows<Outage>;
}

export interface StateStore {
  /** Returns the same object until a field is updated. */
  getState: () => SharedState;
  updateState: (changes: SharedState) => void;
}

export function createStateStore(): StateStore {
  let state: SharedState = {};
  return {
    getState: () => state,
    updateState(changes) {
      if (Object.keys(changes).length > 0) state = { ...state, ...changes };
    },
  };
}
