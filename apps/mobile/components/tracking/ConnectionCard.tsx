import {
  formatClockTime,
  formatConnectionWait,
  type Arrival,
  type Connection,
  type ConnectionLabel,
} from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { CONNECTION_TONES, ICON_SIZES, RADII, SPACING, TONE_TOKENS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const CONNECTION_ICONS: Record<ConnectionLabel, IconName> = { walk: 'walk', hurry: 'run', 'may miss': 'alert-circle' };

interface ConnectionCardProps {
  connection: Connection;
  onFollowTrain: (departure: Arrival) => void;
}

function formatDepartureTime({ kind, arrivalTime }: Arrival): string {
  return `${kind === 'live' ? 'at' : 'scheduled for'} ${formatClockTime(arrivalTime)}`;
}

/** The wait at a transfer, with the trains before and after it that the rider may take instead. */
export function ConnectionCard({ connection, onFollowTrain }: ConnectionCardProps): ReactElement {
  const { colors } = useTheme();
  const tone = CONNECTION_TONES[connection.label];
  const { foreground, background } = TONE_TOKENS[tone];

  function renderAlternative(name: string, departure: Arrival): ReactElement {
    const label = `${name} ${formatDepartureTime(departure)}`;
    return (
      <AppPressable
        accessibilityLabel={`${label}, follow`}
        onPress={() => onFollowTrain(departure)}
        style={[styles.alternative, { borderTopColor: colors.surfaceBase }]}
      >
        <Icon name="time-outline" color={foreground} />
        <AppText variant="metadata" style={styles.alternativeLabel}>
          {label}
        </AppText>
        <View style={styles.action}>
          <AppText variant="option" color={foreground}>
            Follow
          </AppText>
          <Icon name="chevron-forward" size={ICON_SIZES.inline} color={foreground} />
        </View>
      </AppPressable>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <NoticeBanner
        tone={tone}
        icon={CONNECTION_ICONS[connection.label]}
        title={formatConnectionWait(connection)}
        message={`Connecting train ${formatDepartureTime(connection.departure)}`}
      />
      {connection.earlierDeparture && renderAlternative('Earlier train', connection.earlierDeparture)}
      {connection.nextDeparture && renderAlternative('Next train', connection.nextDeparture)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.sm, borderRadius: RADII.summary },
  alternative: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  alternativeLabel: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
