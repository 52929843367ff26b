import type { Arrival } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from '@/components/arrivals/RushHourPlusIcon';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { formatCount, joinLabelParts } from '@/utils/format-text';

interface TrainDetailsProps {
  text: string;
  /** Adds the number of cars and the Rush Hour Plus icon. */
  train: Pick<Arrival, 'cars' | 'isRushHourPlus'> | null;
}

/** For the accessibility label of the enclosing row. */
export function formatTrainDetails({ text, train }: TrainDetailsProps): string {
  return joinLabelParts([
    text,
    train?.cars ? formatCount(train.cars, 'car') : null,
    train?.isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
  ]);
}

/** A muted line that wraps between its parts. */
export function TrainDetails({ text, train }: TrainDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      <AppText variant="metadata" color="textMuted">
        {text}
      </AppText>
      {train?.cars ? (
        <AppText variant="metadata" color="textMuted">
          {formatCount(train.cars, 'car')}
        </AppText>
      ) : null}
      {train?.isRushHourPlus && <RushHourPlusIcon />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
