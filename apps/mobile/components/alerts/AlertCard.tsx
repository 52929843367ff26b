import { getStationName, type Alert, type Trip } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LineBadgeList } from '@/components/ui/LineBadgeList';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING, TONE_TOKENS } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { SEVERITY_DISPLAY } from '@/utils/format-alerts';
import { formatLineNames } from '@/utils/format-lines';
import { formatList, joinLabelParts } from '@/utils/format-text';
import { formatDayAndTime } from '@/utils/format-time';

const MAX_LISTED_FAVORITE_COUNT = 3;

interface AlertCardProps {
  alert: Alert;
  affectedFavorites: Trip[];
}

function formatAffectedFavorites(favorites: Trip[]): string {
  if (favorites.length > MAX_LISTED_FAVORITE_COUNT) return `Affects ${favorites.length} of your trips`;
  return `Affects ${formatList(favorites.flatMap(trip => trip.name ?? []))}`;
}

export function AlertCard({ alert, affectedFavorites }: AlertCardProps): ReactElement {
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const { lineIds, stationIds, text, startsAt } = alert;
  const { label, tone, icon } = SEVERITY_DISPLAY[alert.severity];
  const stationNames = [...new Set(stationIds.map(stationId => getStationName(network, stationId)))];
  const scopeText = lineIds.length === 0 && stationIds.length === 0 ? 'All lines' : formatList(stationNames);
  const startText = `Since ${formatDayAndTime(Date.parse(startsAt), currentTime)}`;
  const favoritesText = affectedFavorites.length > 0 && formatAffectedFavorites(affectedFavorites);
  const labelParts = [label, formatLineNames(network, lineIds), scopeText, text, startText, favoritesText];
  return (
    <Card accessible accessibilityLabel={joinLabelParts(labelParts)}>
      <View style={styles.header}>
        <Icon name={icon} color={TONE_TOKENS[tone].foreground} />
        <AppText variant="bodyStrong" color={TONE_TOKENS[tone].foreground} style={styles.severity}>
          {label}
        </AppText>
        <LineBadgeList lineIds={lineIds} />
      </View>
      <AppText>{text}</AppText>
      <AppText variant="metadata" color="textMuted">
        {scopeText === '' ? startText : `${scopeText} · ${startText}`}
      </AppText>
      {favoritesText && <StatusPill label={favoritesText} icon="bookmark" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  severity: { flexGrow: 1 },
});
