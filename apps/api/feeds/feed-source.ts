import { parseGtfs } from '../gtfs/parse-gtfs';
import type { ParsedRows } from './feed-rows';
import type { FeedResponse, OperatorFeed } from './operator-feed';
import { parseIncidents } from './parse-incidents';
import { parseOutages } from './parse-outages';
import { parseStandardRoutes } from './parse-standard-routes';
import { parseTrainPositions } from './parse-train-positions';
import { parseTripUpdates } from './parse-trip-updates';

export type LiveFeedName = 'train-positions' | 'trip-updates' | 'incidents' | 'elevator-incidents';
export type FeedName = LiveFeedName | 'standard-routes' | 'gtfs';

export interface RawResponse {
  body: Buffer;
  fetchTime: number;
}

/** Supplies response bodies in WMATA's formats, from its API or from a recording. */
export interface FeedSource {
  readResponse(feedName: FeedName): Promise<RawResponse>;
}

export function createOperatorFeed(source: FeedSource): OperatorFeed {
  async function fetchRows<Row>(
    feedName: FeedName,
    parseBody: (body: Buffer, fetchTime: number) => ParsedRows<Row>
  ): Promise<FeedResponse<Row>> {
    const { body, fetchTime } = await source.readResponse(feedName);
    return { ...parseBody(body, fetchTime), fetchTime };
  }

  return {
    fetchTrainPositions: () => fetchRows('train-positions', parseTrainPositions),
    fetchTripUpdates: () => fetchRows('trip-updates', parseTripUpdates),
    fetchIncidents: () => fetchRows('incidents', parseIncidents),
    fetchOutages: () => fetchRows('elevator-incidents', parseOutages),
    fetchStandardRoutes: () => fetchRows('standard-routes', parseStandardRoutes),
    fetchGtfs: async () => parseGtfs((await source.readResponse('gtfs')).body),
  };
}
