import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { openGtfsArchive, readRows } from '../../gtfs/gtfs-archive';
import { GtfsError } from '../../gtfs/gtfs-error';
import { buildGtfsZip } from '../../test/gtfs-fixture';

const TABLE = {
  fileName: 'stops.txt',
  isRequired: true,
  rowSchema: z.object({ stop_id: z.string(), stop_name: z.string().optional() }),
};
const CSV = 'stop_id,stop_name\nK08,Vienna\nN02,Tysons\n';
const ROWS = [
  { stop_id: 'K08', stop_name: 'Vienna' },
  { stop_id: 'N02', stop_name: 'Tysons' },
];

const readZip = async zip => readRows(await openGtfsArchive(zip), TABLE);
const readCsv = async text => readZip(await buildGtfsZip({ 'stops.txt': text }));

describe('readRows', () => {
  test.each([
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', CSV.replaceAll('\n', '\r')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['no final line ending', CSV.trim()],
    ['empty rows', `${CSV}\n,\n`],
    ['spaces around fields', CSV.replaceAll(',', ' , ')],
    ['a space after a closing quote', CSV.replace('Tysons', '"Tysons" ')],
    ['upper-case headings', CSV.replace('stop_id', 'STOP_ID')],
    ['reordered and unknown columns', 'stop_name,zone_id,stop_id\nVienna,1,K08\nTysons,2,N02'],
  ])('reads a table with %s', async (_, text) => {
    expect(await readCsv(text)).toEqual(ROWS);
  });

  test.each([
    [undefined, 'GTFS zip has no stops.txt'],
    [CSV.replaceAll(',', ';'), 'GTFS stops.txt is invalid: row 1: column stop_id is missing'],
    [CSV.replace('N02', ''), 'GTFS stops.txt is invalid: row 3: stop_id'],
    [CSV.replace('Tysons', 'Tysons, VA'), 'got 3 on line 3'],
  ])('rejects %j and names the cause', async (text, message) => {
    await expect(readCsv(text)).rejects.toThrow(message);
  });

  test('rejects a table whose checksum does not match', async () => {
    const zip = await buildGtfsZip({ 'stops.txt': CSV }, { compress: false });
    zip.write('K07', zip.indexOf('K08'));
    await expect(readZip(zip)).rejects.toThrow('CRC-32 mismatch');
  });

  test('rejects an oversized table before inflating it', async () => {
    const archive = await openGtfsArchive(await buildGtfsZip({ 'stops.txt': CSV }));
    archive.entriesByFileName.get('stops.txt').uncompressedSize = 2 ** 31;
    await expect(readRows(archive, TABLE)).rejects.toThrow('stops.txt exceeds 100000000 bytes');
  });

  test('gives the original rows or a GtfsError when any byte of the zip is replaced', async () => {
    const zip = await buildGtfsZip({ 'stops.txt': CSV });
    const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (index, byte) => {
      const result = await readZip(Buffer.from(zip.with(index, byte))).catch(error => error);
      expect(result).toBeOneOf([ROWS, expect.any(GtfsError)]);
    });
    await fc.assert(property, { seed: 1976, numRuns: 300 });
  });
});
