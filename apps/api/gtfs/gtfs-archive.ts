import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { parse, type Options } from 'csv-parse';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import * as z from 'zod';
import { GtfsError } from './gtfs-error';

/** Five times WMATA's largest table. A larger one would exhaust the server's memory. */
const MAX_TABLE_BYTES = 100_000_000;

const CSV_OPTIONS: Options = {
  bom: true,
  // GTFS allows mixed line endings, but csv-parse by default accepts only the first kind that it meets.
  record_delimiter: ['\r\n', '\n', '\r'],
  trim: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

export interface GtfsArchive {
  zipFile: ZipFile;
  entriesByFileName: Map<string, Entry>;
}

/** `rowSchema` has one key per column and receives an empty field as undefined. */
interface GtfsTable<RowSchema extends z.ZodObject> {
  fileName: string;
  isRequired: boolean;
  rowSchema: RowSchema;
}

interface Column {
  name: string;
  index: number;
}

export async function openGtfsArchive(zip: Buffer): Promise<GtfsArchive> {
  try {
    const zipFile = await fromBufferPromise(zip);
    const entriesByFileName = new Map<string, Entry>();
    for await (const entry of zipFile.eachEntry()) entriesByFileName.set(entry.fileName, entry);
    return { zipFile, entriesByFileName };
  } catch (error) {
    throw new GtfsError('GTFS zip is corrupt', error);
  }
}

export async function readRows<RowSchema extends z.ZodObject>(
  archive: GtfsArchive,
  table: GtfsTable<RowSchema>
): Promise<z.output<RowSchema>[]> {
  const rows: z.output<RowSchema>[] = [];
  await streamRows(archive, table, row => rows.push(row));
  return rows;
}

/** Passes each row to `handleRow` as it is inflated, so a large table neither fills memory nor blocks the event loop. */
export async function streamRows<RowSchema extends z.ZodObject>(
  archive: GtfsArchive,
  { fileName, isRequired, rowSchema }: GtfsTable<RowSchema>,
  handleRow: (row: z.output<RowSchema>) => void
): Promise<void> {
  const entry = archive.entriesByFileName.get(fileName);
  if (!entry) {
    if (isRequired) throw new GtfsError(`GTFS zip has no ${fileName}`);
    return;
  }
  if (entry.uncompressedSize > MAX_TABLE_BYTES) {
    throw new GtfsError(`GTFS ${fileName} exceeds ${MAX_TABLE_BYTES} bytes`);
  }
  try {
    await pipeline(inflateEntry(archive.zipFile, entry), parse(CSV_OPTIONS), createRowWriter(rowSchema, handleRow));
  } catch (error) {
    throw new GtfsError(`GTFS ${fileName} is invalid`, error);
  }
}

/** Verifies the checksum, which yauzl leaves to its caller. */
async function* inflateEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new GtfsError('CRC-32 mismatch');
}

function createRowWriter<RowSchema extends z.ZodObject>(
  rowSchema: RowSchema,
  handleRow: (row: z.output<RowSchema>) => void
): Writable {
  const compiledRowSchema = z.compile(rowSchema);
  let columns: Column[] | undefined;
  let rowNumber = 0;
  return new Writable({
    objectMode: true,
    write(fields: string[], _encoding, callback): void {
      rowNumber += 1;
      try {
        if (columns) handleRow(compiledRowSchema.parse(selectFields(fields, columns)));
        else columns = listColumns(fields, rowSchema);
        callback();
      } catch (error) {
        callback(new GtfsError(`row ${rowNumber}`, error));
      }
    },
  });
}

function listColumns(header: string[], rowSchema: z.ZodObject): Column[] {
  return Object.entries<z.ZodType>(rowSchema.shape).flatMap(([name, fieldSchema]) => {
    const index = header.findIndex(heading => heading.toLowerCase() === name);
    if (index !== -1) return [{ name, index }];
    if (z.safeParse(fieldSchema, undefined).success) return [];
    throw new GtfsError(`column ${name} is missing`);
  });
}

function selectFields(fields: string[], columns: Column[]): Record<string, string | undefined> {
  const row: Record<string, string | undefined> = {};
  for (const { name, index } of columns) row[name] = fields[index] || undefined;
  return row;
}
