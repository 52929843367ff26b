import { buildRouteChoice, buildUnsavedTrip, getRouteKey, type Route, type Trip } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { NetworkGate } from '@/components/data/NetworkGate';
import { PlanNotices } from '@/components/route-choice/PlanNotices';
import { QuerySummary } from '@/components/route-choice/QuerySummary';
import { RouteCard } from '@/components/route-choice/RouteCard';
import { SavedRouteNotice } from '@/components/route-choice/SavedRouteNotice';
import { SaveFavoriteSheet } from '@/components/route-choice/SaveFavoriteSheet';
import { StepFreeAlternativeNotice } from '@/components/route-choice/StepFreeAlternativeNotice';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useOutages } from '@/hooks/useLiveData';
import { usePlanner } from '@/hooks/usePlanner';
import { useStartTracking } from '@/hooks/useStartTracking';
import { useSettings } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';
import { formatTripEndpoints } from '@/utils/format-trips';

function RouteChoiceContent({ navigation, route: { params: query } }: StackScreenProps<'RouteChoice'>): ReactElement {
  const planner = usePlanner();
  const currentTime = useCurrentTime();
  const isStepFree = useSettings().settings.stepFreeOn;
  const { data: outages = [], status: outageStatus } = useOutages();
  const startTracking = useStartTracking();
  const [selectedKey, setSelectedKey] = useState<string>();
  const [tripToSave, setTripToSave] = useState<Trip | null>(null);

  const { network } = planner;
  const choice = buildRouteChoice(planner, query, { currentTime, isStepFree, outages });
  // Routes change order as trains leave, so the selection follows the route and not its index.
  const selectedOption = choice.options.find(option => getRouteKey(option.legs) === selectedKey) ?? choice.options[0];

  function createTrip({ legs }: Route): Trip {
    return buildUnsavedTrip({ id: createUuid(), legs, avoidOutages: query.avoidOutages }, currentTime);
  }

  function handleStartTracking(route: Route): void {
    // A rider who leaves now takes the next live train, whatever the timetable says.
    const journey = query.timeConstraint || choice.status === 'noService' ? route.journey : null;
    startTracking(
      createTrip(route),
      journey ? { kind: 'planned', departureTime: journey.departureTime } : { kind: 'next' }
    );
  }

  return (
    <StackScreen overline={formatTripEndpoints(network, query)} title="Choose a route">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <QuerySummary query={query} isStepFree={isStepFree} outageStatus={outageStatus} currentTime={currentTime} />
        {choice.options.length > 0 ? (
          <PlanNotices query={query} choice={choice} currentTime={currentTime} />
        ) : (
          <EmptyState
            icon="construct-outline"
            title="No trains run between these stations"
            message="The timetable shows a closure that day. Try another day or a nearby station."
            action={{ label: 'Change trip', onPress: () => navigation.goBack() }}
          />
        )}
        {choice.options.map(option => (
          <RouteCard
            key={getRouteKey(option.legs)}
            option={option}
            currentTime={currentTime}
            isSelected={option === selectedOption}
            onSelect={() => setSelectedKey(getRouteKey(option.legs))}
          >
            {option.stepFreeAlternatives.map(alternative => (
              <StepFreeAlternativeNotice
                key={alternative.replacedRole}
                alternative={alternative}
                onChangeQuery={changes => navigation.setParams(changes)}
              />
            ))}
            <SavedRouteNotice route={option} onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })} />
            <Button label="Start tracking" icon="navigate" onPress={() => handleStartTracking(option)} />
            <ButtonRow
              actions={[
                { label: 'Arrivals', onPress: () => navigation.navigate('Arrivals', { trip: createTrip(option) }) },
                { label: 'Save as favorite', onPress: () => setTripToSave(createTrip(option)) },
              ]}
            />
          </RouteCard>
        ))}
      </ScreenScrollView>
      <SaveFavoriteSheet
        trip={tripToSave}
        onClose={() => setTripToSave(null)}
        onEditFavorites={() => navigation.navigate('EditFavorites')}
      />
    </StackScreen>
  );
}

export function RouteChoiceScreen(props: StackScreenProps<'RouteChoice'>): ReactElement {
  return (
    <NetworkGate>
      <RouteChoiceContent {...props} />
    </NetworkGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
