import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClock';
import type { DataStatus } from '@/services/api/data-status';
import { formatAge } from '@/utils/format-time';

interface DataStatusPillProps {
  status: DataStatus;
}

/** Says whether the data on screen is live and, if it is not, why and how old it is. */
export function DataStatusPill({ status }: DataStatusPillProps): ReactElement {
  const { observationTime } = status;
  const ageLabel = useClockValue(currentTime =>
    observationTime === null ? '' : `Last update ${formatAge(currentTime - observationTime)}`
  );
  if (status.kind === 'loading') return <StatusPill label="Updating" hasDot />;
  if (status.kind === 'live') return <StatusPill label="Live" tone="positive" hasDot />;
  if (status.kind === 'stale') return <StatusPill label={ageLabel} tone="warning" icon="time-outline" />;

  return (
    <View accessible style={styles.failure}>
      {status.kind === 'rejected' ? (
        <StatusPill label={status.message} tone="critical" icon="alert-circle-outline" />
      ) : (
        <StatusPill label="Live data unavailable" tone="warning" icon="cloud-offline-outline" />
      )}
      {status.kind === 'offline' && <StatusPill label="Offline" />}
      {ageLabel !== '' && (
        <AppText variant="caption" color="textMuted">
          {ageLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
