import { getStationName, reverseTrip, type TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ServiceChangeNotice } from '@/components/arrivals/ServiceChangeNotice';
import { StepFreeNotices } from '@/components/arrivals/StepFreeNotices';
import { TripArrivals } from '@/components/arrivals/TripArrivals';
import { NetworkGate } from '@/components/data/NetworkGate';
import { DelayAheadBanner } from '@/components/trip/DelayAheadBanner';
import { TripAlertBanner } from '@/components/trip/TripAlertBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { usePlanner } from '@/hooks/usePlanner';
import { useServiceChange } from '@/hooks/useServiceChange';
import { useStartTracking } from '@/hooks/useStartTracking';
import { useNetwork } from '@/hooks/useStaticData';
import { useSettings } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function ArrivalsScreen(props: StackScreenProps<'Arrivals'>): ReactElement {
  // A trip is opened only from a screen that already has the network.
  return (
    <NetworkGate>
      <ArrivalsContent {...props} />
    </NetworkGate>
  );
}

function ArrivalsContent({ navigation, route }: StackScreenProps<'Arrivals'>): ReactElement {
  const network = useNetwork();
  const { stepFreeOn } = useSettings().settings;
  const startTracking = useStartTracking();
  const serviceChange = useServiceChange(usePlanner(), route.params.trip);
  const trip = serviceChange?.replannedTrip ?? route.params.trip;
  const { originId, destinationId, avoidOutages, legs } = trip;
  const isSuspended = serviceChange?.replannedTrip === null;

  function replanTrip(changes: Partial<TripQuery>): void {
    navigation.push('RouteChoice', { originId, destinationId, avoidOutages, ...changes });
  }

  const notices = (
    <>
      {serviceChange && <ServiceChangeNotice serviceChange={serviceChange} />}
      {stepFreeOn && <StepFreeNotices legs={legs} onReplan={replanTrip} />}
      <DelayAheadBanner legs={legs} />
      <TripAlertBanner legs={legs} collapsedLineCount={2} />
    </>
  );

  return (
    <StackScreen
      title={getStationName(network, originId)}
      overline={`To ${getStationName(network, destinationId)}`}
      headerAccessory={
        <IconButton
          icon="swap-vertical"
          accessibilityLabel="Reverse trip"
          onPress={() => navigation.setParams({ trip: reverseTrip(route.params.trip) })}
        />
      }
      footer={
        !isSuspended && (
          <Button
            label="Already riding"
            variant="outlined"
            icon="subway-outline"
            onPress={() => navigation.navigate('ChooseTrain', { trip })}
          />
        )
      }
    >
      {isSuspended ? (
        <ScreenScrollView contentContainerStyle={styles.notices}>{notices}</ScreenScrollView>
      ) : (
        <TripArrivals
          key={originId}
          legs={legs}
          notices={notices}
          onSelectTrain={departure => startTracking(trip, { kind: 'departure', departure })}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
