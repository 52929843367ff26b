import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** The app requests about 130 distinct bodies. Filter combinations beyond this limit are served uncached. */
const MAX_BODY_COUNT = 1000;

export interface EncodedBody {
  json: Buffer;
  gzip: Buffer;
  etag: string;
}

interface BodyCache {
  /** Calls `buildValue` once for each `source` and `key`. The bodies of a source are freed with it. */
  getBody(source: object, key: string, buildValue: () => unknown): EncodedBody;
}

export function encodeBody(value: unknown): EncodedBody {
  const json = Buffer.from(JSON.stringify(value));
  // A hash of the content, so that every replica gives the same tag; weak, because both encodings share it.
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  return { json, gzip: gzipSync(json), etag };
}

export function createBodyCache(): BodyCache {
  const bodiesBySource = new WeakMap<object, Map<string, EncodedBody>>();

  return {
    getBody(source, key, buildValue) {
      const bodies = bodiesBySource.get(source) ?? new Map<string, EncodedBody>();
      const cachedBody = bodies.get(key);
      if (cachedBody) return cachedBody;

      const body = encodeBody(buildValue());
      if (bodies.size < MAX_BODY_COUNT) bodies.set(key, body);
      bodiesBySource.set(source, bodies);
      return body;
    },
  };
}

/** Sends `body` in the encoding that the client accepts, or a 304 response if the client has it. */
export function sendBody(response: Response, body: EncodedBody, maxAgeSeconds: number): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', `public, max-age=${maxAgeSeconds}`);
  response.setHeader('ETag', body.etag);
  response.vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.setHeader('Content-Encoding', 'gzip').send(body.gzip);
  else response.send(body.json);
}
