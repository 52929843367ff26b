import * as z from 'zod';
import type { FeedResponse } from './operator-feed';

export type ParsedRows<Row> = Omit<FeedResponse<Row>, 'fetchTime'>;

const jsonObjectSchema = z.record(z.string(), z.unknown());

/** Validates each value on its own, so that a malformed row costs only itself. */
export function parseRows<Row>(values: unknown[], rowSchema: z.ZodType<Row>): ParsedRows<Row> {
  const rows = values.flatMap(value => {
    const result = rowSchema.safeParse(value);
    return result.success ? [result.data] : [];
  });
  return { rows, droppedRowCount: values.length - rows.length };
}

/** Parses a body of the form `{"<rootKey>": [row, …]}`. Throws if it has another form. */
export function parseJsonRows<Row>(body: Buffer, rootKey: string, rowSchema: z.ZodType<Row>): ParsedRows<Row> {
  const values = jsonObjectSchema.safeParse(parseJson(body, rootKey)).data?.[rootKey];
  if (!Array.isArray(values)) throw new Error(`Response has no ${rootKey} array`);
  return parseRows(values, rowSchema);
}

function parseJson(body: Buffer, rootKey: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    // The SyntaxError quotes the body, which must stay out of the logs.
    throw new Error(`${rootKey} response of ${body.length} bytes is not valid JSON`);
  }
}
