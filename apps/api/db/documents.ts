import type pg from 'pg';
import type { Logger } from 'pino';
import type { SharedState } from '../ingestion/state-store';
import { DOCUMENT_FORMATS, type DocumentName } from './document-formats';

interface DocumentRow {
  name: DocumentName;
  formatVersion: number;
  /** pg returns a bigint as text. */
  revision: string;
  body: unknown;
}

interface DocumentChanges {
  changes: SharedState;
  /** The highest revision read. */
  revision: number;
}

/** Reads the documents in `names` that were written after `revision`. One that this release cannot read is omitted. */
export async function readDocuments(
  client: pg.Client,
  { names, revision }: { names: DocumentName[]; revision: number },
  logger: Logger
): Promise<DocumentChanges> {
  const { rows } = await client.query<DocumentRow>(
    `SELECT name, format_version AS "formatVersion", revision, body
     FROM documents WHERE name = ANY($1) AND revision > $2`,
    [names, revision]
  );
  let changes: SharedState = {};
  for (const { name, formatVersion, body } of rows) {
    const format = DOCUMENT_FORMATS.find(format => format.name === name && format.version === formatVersion);
    // zod's copy has another key order than the poller's original, and would give responses another ETag.
    if (format?.schema.safeParse(body).success) changes = { ...changes, [name]: body };
    else logger.warn({ document: name, formatVersion }, 'Ignored a stored document of an unknown format');
  }
  return { changes, revision: Math.max(revision, ...rows.map(row => Number(row.revision))) };
}

/** Writes the fields of `state` that differ from `storedState`. */
export async function writeDocuments(client: pg.Client, state: SharedState, storedState: SharedState): Promise<void> {
  const changedFormats = DOCUMENT_FORMATS.filter(({ name }) => state[name] && state[name] !== storedState[name]);
  for (const { name, version } of changedFormats) {
    await client.query(
      `INSERT INTO documents (name, format_version, body) VALUES ($1, $2, $3)
       ON CONFLICT (name) DO UPDATE SET format_version = $2, body = $3, revision = DEFAULT`,
      [name, version, JSON.stringify(state[name])]
    );
  }
}
