import { findLine } from '@pylon/core';
import { useNetwork } from './useStaticData';
import { useTheme } from './useTheme';

/** Returns gray for a line that the network lacks. */
export function useLineColor(lineId: string): string {
  const { colors } = useTheme();
  return findLine(useNetwork(), lineId)?.color ?? colors.strokeControl;
}
