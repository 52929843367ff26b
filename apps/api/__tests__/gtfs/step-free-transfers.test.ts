import { describe, expect, test } from 'vitest';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const WALKWAY = 1;
const STAIRS = 2;
const ESCALATOR = 4;
const ELEVATOR = 5;

const TABLES = buildGtfsTables({
  trips: [
    { lineId: 'RD', stationIds: ['A02', 'A01'] },
    { lineId: 'OR', stationIds: ['C04', 'C01'] },
  ],
});

function formatPathway({ from = 'PF_A01_C', to = 'PF_C01_C', mode = ELEVATOR, isBidirectional = true, seconds }) {
  return [from, to, mode, Number(isBidirectional), seconds].join();
}

async function listTransfers(...pathways) {
  const header = 'from_stop_id,to_stop_id,pathway_mode,is_bidirectional,traversal_time';
  const { transfers } = await importGtfsTables({
    ...TABLES,
    'pathways.txt': [header, ...pathways.map(formatPathway)].join('\n'),
  });
  return transfers.map(transfer => `${transfer.fromStationId}>${transfer.toStationId} ${transfer.stepFreeSeconds}`);
}

describe('step-free transfers', () => {
  test('take the shortest path', async () => {
    const transfers = await listTransfers(
      { seconds: 300 },
      { to: 'NODE', mode: WALKWAY, seconds: 30 },
      { from: 'NODE', seconds: 200 }
    );
    expect(transfers).toEqual(['A01>C01 230', 'C01>A01 230']);
  });

  test('use neither stairs nor escalators', async () => {
    const transfers = await listTransfers(
      { mode: STAIRS, seconds: 40 },
      { mode: ESCALATOR, seconds: 50 },
      { seconds: 300 }
    );
    expect(transfers).toEqual(['A01>C01 300', 'C01>A01 300']);
  });

  test('follow a one-way pathway in its direction only', async () => {
    expect(await listTransfers({ isBidirectional: false, seconds: 300 })).toEqual(['A01>C01 300']);
  });

  test('are omitted when the only pathway has no traversal_time', async () => {
    expect(await listTransfers({ seconds: '' })).toEqual([]);
  });
});
