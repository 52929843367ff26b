import path from 'node:path';

const dataDirectory = process.env.WMATA_DATA_DIR;

/** Tests on recorded WMATA data run under `describe.skipIf(!hasWmataData)`. */
export const hasWmataData = Boolean(dataDirectory);

export function getWmataDataPath(relativePath: string): string {
  if (!dataDirectory) throw new Error('WMATA_DATA_DIR is not set');
  return path.join(dataDirectory, relativePath);
}
