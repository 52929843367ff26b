/** The options that replay-recording and calibrate-travel-times share, for `parseArgs`. */
export const FILE_OPTIONS = {
  'gtfs-file': { type: 'string' },
  'standard-routes-file': { type: 'string' },
  'output-file': { type: 'string' },
} as const;
