import type { Outage } from '@pylon/core';
import type { ReactElement } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';
import { getPrimaryUnitType } from '@/utils/format-outages';

interface OutagePillProps {
  /** The outages of one station; not empty. */
  outages: Outage[];
}

export function OutagePill({ outages }: OutagePillProps): ReactElement {
  return <StatusPill tone="warning" icon={getPrimaryUnitType(outages)} label="Outage" />;
}
