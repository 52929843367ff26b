import type { HeatMapTrain } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZES } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

export const TRAIN_MARKER_SIZE = 24;

/** A train beside the track, pointing in the direction of travel. Its parent spans one segment. */
export function TrainMarker({ train, progress }: Pick<HeatMapTrain, 'train' | 'progress'>): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={[styles.marker, { top: `${progress * 100}%` }]}>
      <View style={styles.pointer} />
      <Icon name={train.isRushHourPlus ? 'flash' : 'subway'} size={ICON_SIZES.inline} color="textInverted" />
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: TRAIN_MARKER_SIZE,
    height: TRAIN_MARKER_SIZE,
    marginTop: -TRAIN_MARKER_SIZE / 2,
  },
  // A disc with one square corner, which the rotation turns downward.
  pointer: {
    position: 'absolute',
    inset: 0,
    borderRadius: TRAIN_MARKER_SIZE / 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.surfaceInverted,
    transform: [{ rotate: '45deg' }],
  },
}));
