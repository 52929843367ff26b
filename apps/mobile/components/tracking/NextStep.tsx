import {
  formatConnectionWait,
  getElement,
  getStationName,
  type Connection,
  type LegProgress,
  type Network,
  type TripProgress,
} from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { CONNECTION_TONES, SPACING, TONE_TOKENS } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { isAlightingNext } from '@/utils/format-progress';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatLegTrainName } from '@/utils/format-trains';

interface NextStepProps {
  progress: TripProgress;
}

/** `leg` is the one that the rider is on or, if `text` names a train, about to board. */
function describeNextStep(network: Network, progress: TripProgress): { leg: LegProgress; text: string } {
  const leg = getElement(progress.legs, progress.currentLegIndex);
  if (progress.phase !== 'onboard') return { leg, text: formatLegTrainName(network, leg) };

  const nextLeg = progress.legs[progress.currentLegIndex + 1];
  const isAlighting = isAlightingNext(progress);
  const legEnd = `${getStationName(network, leg.toStationId)} in ${formatCount(leg.remainingStops.length, 'stop')}`;
  if (!nextLeg) return { leg, text: isAlighting ? 'Your stop is next' : `Get off at ${legEnd}` };
  if (isAlighting) return { leg: nextLeg, text: `Then ${formatLegTrainName(network, nextLeg)}` };
  return { leg, text: `Change at ${legEnd}` };
}

function formatWaitSummary(connection: Connection): string {
  const sourceNote = connection.departure.kind === 'scheduled' ? ' (scheduled)' : '';
  return `Transfer: ${formatConnectionWait(connection)}${sourceNote}`;
}

/** The rider's next action and next connection wait. On a long leg, the list shows them only after scrolling. */
export function NextStep({ progress }: NextStepProps): ReactElement {
  const network = useNetwork();
  const { leg, text } = describeNextStep(network, progress);
  const connection = progress.legs.find(candidate => candidate.connection)?.connection;
  const waitText = connection && formatWaitSummary(connection);
  return (
    <View accessible accessibilityLabel={joinLabelParts([text, waitText])} style={styles.row}>
      <LineBadge lineId={leg.lineId} />
      <View style={styles.text}>
        <AppText variant="stopName">{text}</AppText>
        {connection && (
          <AppText variant="option" color={TONE_TOKENS[CONNECTION_TONES[connection.label]].foreground}>
            {waitText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
