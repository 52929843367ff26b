import type { RouteOption } from '@pylon/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { EndOfServiceNotice } from './EndOfServiceNotice';
import { formatSpokenRoute } from './format-route';
import { RouteLegs } from './RouteLegs';
import { RouteOutages } from './RouteOutages';
import { RouteSummary } from './RouteSummary';
import { RouteTimeline } from './RouteTimeline';

interface RouteCardProps {
  option: RouteOption;
  currentTime: number;
  isSelected: boolean;
  onSelect: () => void;
  /** Shown at the end of the card while it is selected. */
  children: ReactNode;
}

export function RouteCard({ option, currentTime, isSelected, onSelect, children }: RouteCardProps): ReactElement {
  const network = useNetwork();
  const { journey, endOfService, outageWarnings } = option;
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <AppPressable
        accessibilityRole="radio"
        accessibilityLabel={formatSpokenRoute(network, option, currentTime)}
        aria-checked={isSelected}
        haptic="selection"
        onPress={onSelect}
        style={styles.route}
      >
        <RouteSummary route={option} currentTime={currentTime} />
        {isSelected ? <RouteTimeline route={option} /> : <RouteLegs route={option} />}
      </AppPressable>
      {endOfService && <EndOfServiceNotice endOfService={endOfService} departureTime={journey?.departureTime} />}
      <RouteOutages warnings={outageWarnings} hasLocations={isSelected} />
      {isSelected && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  route: { gap: SPACING.lg },
});
