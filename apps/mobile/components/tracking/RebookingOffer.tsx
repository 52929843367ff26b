import { findRebookingDeparture, getStationName, type TrackingSession } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArrivalRow } from '@/components/arrivals/ArrivalRow';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useArrivals } from '@/hooks/useLiveData';
import { useRiderContext } from '@/hooks/useRiderContext';
import { useSession } from '@/hooks/useStores';

interface RebookingOfferProps {
  session: TrackingSession;
  headline: string;
  /** Where the train that went out of service leaves the rider. */
  stationId: string;
  onRebook: () => void;
  onChooseTrain: () => void;
}

export function RebookingOffer(props: RebookingOfferProps): ReactElement {
  const { session, headline, stationId, onRebook, onChooseTrain } = props;
  const context = useRiderContext();
  const { pendingAction } = useSession();
  const { responses, status } = useArrivals([stationId]);
  const departure = findRebookingDeparture(session, responses[0], context);
  const stationName = getStationName(context.network, stationId);

  return (
    <>
      <NoticeBanner
        tone="critical"
        icon="remove-circle"
        title={headline}
        message={`Your train won’t complete this trip. You can continue from ${stationName}.`}
      />
      <View>
        <SectionLabel label={`Next train from ${stationName}`} />
        {departure ? (
          <ArrivalRow arrival={departure} />
        ) : (
          <ListRow>
            <AppText color="textMuted">
              {status.kind === 'loading' ? 'Checking for trains…' : 'No train is listed yet.'}
            </AppText>
          </ListRow>
        )}
      </View>
      {status.kind !== 'live' && <DataStatusPill status={status} />}
      <Button label="Track the next train" isDisabled={pendingAction !== null} onPress={onRebook} />
      <Button label="I’m on a different train" variant="outlined" onPress={onChooseTrain} />
    </>
  );
}
