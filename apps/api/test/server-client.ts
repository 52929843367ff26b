import type { TrainPosition } from '@pylon/core';

interface ServerPorts {
  port: number;
  metricsPort: number;
}

/** Calls a replica on loopback, whether it runs in this process or in another. */
export function createServerClient({ port, metricsPort }: ServerPorts) {
  const url = `http://127.0.0.1:${port}`;
  const sendRequest = (path: string, init?: RequestInit) => fetch(url + path, init);
  const getJson = async (path: string) => JSON.parse(await (await sendRequest(path)).text());
  const getMetrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  const getHeader = async (path: string, name: string) =>
    (await sendRequest(path, { method: 'HEAD' })).headers.get(name);

  return {
    url,
    port,
    sendRequest,
    getJson,
    getHeader,
    getMetrics,
    getStatus: async (path: string) => (await sendRequest(path, { method: 'HEAD' })).status,
    listTrainIds: async () => (await getJson('/trains')).map((train: TrainPosition) => train.trainId).sort(),
    /** NaN while `path` answers with an error. */
    getObservationTime: async (path: string) => Date.parse((await getHeader(path, 'Feed-Observed-At')) ?? ''),
    putDevice: (deviceId: string, body: unknown) =>
      sendRequest(`/devices/${deviceId}`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    /** `series` is a metric's name with its labels. A series that is not exported reads as 0. */
    async getMetric(series: string) {
      const line = (await getMetrics()).split('\n').find(line => line.startsWith(`${series} `));
      return Number(line?.slice(series.length) ?? 0);
    },
  };
}
