import type { Outage } from '@pylon/core';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { listUnitTypes } from '@/utils/format-outages';

interface OutageIconsProps {
  /** The outages of one station. */
  outages: Outage[];
}

export function OutageIcons({ outages }: OutageIconsProps): ReactElement[] {
  return listUnitTypes(outages).map(unitType => <Icon key={unitType} name={unitType} color="statusWarning" />);
}
