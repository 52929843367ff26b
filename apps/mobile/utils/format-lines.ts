import { findLine, type Network } from '@pylon/core';
import { formatList } from '@/utils/format-text';

/** Formats `lineIds` as "Red Line" or "Orange, Blue and Silver Lines". */
export function formatLineNames(network: Network, lineIds: string[]): string {
  if (lineIds.length === 0) return '';
  const names = lineIds.map(lineId => findLine(network, lineId)?.name ?? lineId);
  return `${formatList(names)} ${names.length === 1 ? 'Line' : 'Lines'}`;
}
