import { getElement, getStationName, type LegProgress, type Network, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { CONNECTION_TONES, SPACING, TONE_TOKENS } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { isAlightingNext } from '@/utils/format-progress';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatLegTrainName } from '@/utils/format-trains';

const TIGHT_CONNECTION_LABEL = 'Tight connection';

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

/** What the rider has to do next. On a long leg, the list shows it only after scrolling. */
export function NextStep({ progress }: NextStepProps): ReactElement {
  const network = useNetwork();
  const { leg, text } = describeNextStep(network, progress);
  const nextBoardingIndex = progress.currentLegIndex + (progress.phase === 'onboard' ? 1 : 0);
  const connectionLabel = progress.legs[nextBoardingIndex]?.connection?.label ?? 'walk';
  const isTight = connectionLabel !== 'walk';
  return (
    <View accessible accessibilityLabel={joinLabelParts([text, isTight && TIGHT_CONNECTION_LABEL])} style={styles.row}>
      <LineBadge lineId={leg.lineId} />
      <View style={styles.text}>
        <AppText variant="stopName">{text}</AppText>
        {isTight && (
          <AppText variant="captionStrong" color={TONE_TOKENS[CONNECTION_TONES[connectionLabel]].foreground}>
            {TIGHT_CONNECTION_LABEL}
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
