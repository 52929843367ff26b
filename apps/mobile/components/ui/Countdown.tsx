import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { RollingText } from './RollingText';

export const COUNTDOWN_MIN_WIDTH = 60;

interface CountdownProps {
  /** `null` when there is no train to count down to. */
  minutes: number | null;
  isMuted?: boolean;
  /** Puts the unit beside the number. */
  isInline?: boolean;
  /** Replaces 0 minutes. */
  dueText?: string;
}

/** A large number of minutes above its unit. */
export function Countdown({
  minutes,
  isMuted = false,
  isInline = false,
  dueText = 'Now',
}: CountdownProps): ReactElement {
  const color = isMuted || minutes === null ? 'textMuted' : 'textDefault';
  const isDue = minutes === 0;
  return (
    <View style={isInline ? styles.row : styles.column}>
      <RollingText
        text={isDue ? dueText : String(minutes ?? '–')}
        variant={isDue ? 'figure' : 'countdown'}
        color={color}
      />
      {!isDue && (
        <AppText variant="caption" color="textMuted" style={styles.unit}>
          min
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: COUNTDOWN_MIN_WIDTH },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  unit: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
