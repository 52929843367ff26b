// Prints the size of each exported phone bundle, and fails if one contains a module from dev/ or test/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from './expo-cli';

const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const DEVELOPMENT_DIRECTORY_PATTERN = /\/(dev|test|__tests__)\//;
const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readExportedJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] };
  const sizeMegabytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  const ownSources = sources.filter(source => !source.includes('/node_modules/'));
  for (const source of ownSources.filter(source => DEVELOPMENT_DIRECTORY_PATTERN.test(source))) {
    console.error(`The ${platform} bundle contains the development module ${source}`);
    process.exitCode = 1;
  }
}
