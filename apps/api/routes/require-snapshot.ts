import type { Snapshot, SnapshotReader } from '../ingestion/snapshot';
import { HttpError } from './problem';

/** Returns the current snapshot, or throws a 503 error. */
export function requireSnapshot(findSnapshot: SnapshotReader): Snapshot {
  const snapshot = findSnapshot();
  if (!snapshot) throw new HttpError(503, 'Stations and lines are not loaded yet');
  return snapshot;
}
