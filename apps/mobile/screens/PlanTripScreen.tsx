import { isSameStation, type TimeConstraint } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationFields } from '@/components/planning/StationFields';
import { TimeConstraintField } from '@/components/planning/TimeConstraintField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import { useSettings } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function PlanTripScreen({ navigation, route }: StackScreenProps<'PlanTrip'>): ReactElement {
  const { originId, destinationId } = route.params ?? {};
  const network = useOptionalNetwork();
  const { stepFreeOn } = useSettings().settings;
  const [timeConstraint, setTimeConstraint] = useState<TimeConstraint>();
  const [avoidOutages, setAvoidOutages] = useState(stepFreeOn);

  const query = originId && destinationId ? { originId, destinationId, timeConstraint, avoidOutages } : undefined;
  const hasSameStations = query && network && isSameStation(network, query.originId, query.destinationId);

  return (
    <StackScreen
      title="Plan a trip"
      footer={
        <>
          {hasSameStations && <ErrorText message="Choose two different stations" style={styles.error} />}
          <Button
            label="Find routes"
            isDisabled={!query || hasSameStations}
            onPress={() => query && navigation.navigate('RouteChoice', query)}
          />
        </>
      }
    >
      <NetworkGate>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <StationFields
            originId={originId}
            destinationId={destinationId}
            onPressField={field => navigation.navigate('StationPicker', { field })}
            onSwap={() => navigation.setParams({ originId: destinationId, destinationId: originId })}
          />
          <View>
            <TimeConstraintField value={timeConstraint} onChange={setTimeConstraint} />
            <SwitchRow
              icon="elevator"
              title="Avoid stations with outages"
              subtitle={stepFreeOn ? 'Step-free mode is on: only elevators count' : 'Elevators and escalators'}
              value={avoidOutages}
              onValueChange={setAvoidOutages}
            />
          </View>
        </ScreenScrollView>
      </NetworkGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.sm },
  error: { textAlign: 'center' },
});
