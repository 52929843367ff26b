import { getStationName, type OutageWarning } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatOutageSummary, getPrimaryUnitType } from '@/utils/format-outages';
import { formatList } from '@/utils/format-text';

interface RouteOutagesProps {
  warnings: OutageWarning[];
  /** Adds where in the station each unit is. */
  hasLocations: boolean;
}

/** A banner for each station that the rider walks through, then one muted row for all that the train only stops at. */
export function RouteOutages({ warnings, hasLocations }: RouteOutagesProps): ReactElement {
  const network = useNetwork();
  const passedWarnings = warnings.filter(warning => warning.role === 'passed');
  const passedOutages = passedWarnings.flatMap(warning => warning.outages);
  const passedNames = passedWarnings.map(warning => getStationName(network, warning.stationId));
  return (
    <>
      {warnings
        .filter(warning => warning.role !== 'passed')
        .map(({ stationId, outages }) => (
          <NoticeBanner
            key={stationId}
            tone="warning"
            icon={getPrimaryUnitType(outages)}
            title={`${getStationName(network, stationId)}: ${formatOutageSummary(outages)}`}
            message={hasLocations ? [...new Set(outages.map(outage => outage.location))].join('\n') : undefined}
          />
        ))}
      {passedWarnings.length > 0 && (
        <View accessible style={styles.passed}>
          <Icon name={getPrimaryUnitType(passedOutages)} color="textMuted" />
          <AppText variant="metadata" color="textMuted">
            {`On the way: ${formatOutageSummary(passedOutages)} at ${formatList(passedNames)}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  passed: { flexDirection: 'row', gap: SPACING.sm },
});
