import { listOutageWarnings, listStepFreeAlternatives, type Leg, type TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { RouteOutages } from '@/components/route-choice/RouteOutages';
import { StepFreeAlternativeNotice } from '@/components/route-choice/StepFreeAlternativeNotice';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { useRelevantOutages } from '@/hooks/useRelevantOutages';
import { useNetwork } from '@/hooks/useStaticData';

interface StepFreeNoticesProps {
  legs: Leg[];
  onReplan: (changes: Partial<TripQuery>) => void;
}

/** Warns of elevator outages where the rider enters, changes or leaves, and offers the nearest station without one. */
export function StepFreeNotices({ legs, onReplan }: StepFreeNoticesProps): ReactElement {
  const network = useNetwork();
  const { data: outages = [], status } = useRelevantOutages();
  const warnings = listOutageWarnings(network, legs, outages).filter(warning => warning.role !== 'passed');
  return (
    <>
      <RouteOutages warnings={warnings} hasLocations />
      {listStepFreeAlternatives(network, legs, outages).map(alternative => (
        <StepFreeAlternativeNotice key={alternative.replacedRole} alternative={alternative} onChangeQuery={onReplan} />
      ))}
      <OutageStatusNotice status={status} />
    </>
  );
}
