import { buildTrip } from '@pylon/core/test/builders';
import { network } from '@pylon/core/test/network-fixture';
import { QueryObserver } from '@tanstack/react-query';
import type { ApiClient } from '@/services/api/api-client';
import { createServerData } from '@/services/api/server-data';
import { createMemoryStorage } from '@/test/memory-storage';

const SNAPSHOT = { items: [], responseTime: 1, observationTime: 1 };

jest.useFakeTimers();

function createTestData(favorites = [buildTrip(['RD A01 B03'])], storage = createMemoryStorage()) {
  const api = {
    fetchStations: async () => network.stations,
    fetchLines: async () => network.lines,
    fetchArrivals: async () => SNAPSHOT,
    fetchAlerts: jest.fn(async () => SNAPSHOT),
  };
  const serverData = createServerData({ api: api as unknown as ApiClient, storage, listFavorites: () => favorites });
  return { ...serverData, api, storage };
}

function listArrivalKeys({ storage }: ReturnType<typeof createTestData>) {
  return [...storage.items.keys()].filter(key => key.startsWith('arrivals/'));
}

test('a refresh does not wait for the backoff of a query without data', async () => {
  const { api, queries, queryClient, refreshQueries } = createTestData();
  api.fetchAlerts.mockRejectedValueOnce(new Error('No connection'));
  new QueryObserver(queryClient, queries.alerts).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(1);

  void refreshQueries();
  await jest.advanceTimersByTimeAsync(1);

  expect(queryClient.getQueryData(queries.alerts.queryKey)).toEqual(SNAPSHOT);
});

test("only the arrivals of a favorite's stations are stored", async () => {
  const data = createTestData();

  for (const stationId of ['C01', 'K08'])
    await data.queryClient.query(data.queries.getArrivalsQuery(network, stationId));

  expect(listArrivalKeys(data)).toEqual(['arrivals/v1/A01']);
});

test('the stored arrivals of a deleted favorite are removed at the next launch', async () => {
  const data = createTestData();
  await data.queryClient.query(data.queries.network);
  await data.queryClient.query(data.queries.getArrivalsQuery(network, 'A01'));

  await createTestData([], data.storage).restoreQueries();

  expect(listArrivalKeys(data)).toEqual([]);
});
