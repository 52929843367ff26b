import type { Network } from './network/network';
import type { Settings } from './schemas/settings';
import type { Schedule } from './timetable/schedule';

/** What the phone knows without a connection. `currentTime` is on the server's clock. */
export interface RiderContext {
  network: Network;
  schedule: Schedule;
  settings: Settings;
  currentTime: number;
}
