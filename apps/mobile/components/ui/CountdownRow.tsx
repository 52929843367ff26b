import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING, TONE_TOKENS } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { AppText } from './AppText';
import { Countdown } from './Countdown';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { RowNote } from './row-note';

interface CountdownRowProps extends AccessibilityProps {
  minutes: number | null;
  isMuted?: boolean;
  title: string;
  /** Precedes the title on its line. */
  badge?: ReactNode;
  subtitle?: string;
  /** Pills and short texts, which wrap below the titles. */
  children: ReactNode;
  note?: RowNote;
  /** Replaces all of the row's content for screen readers. */
  accessibilityLabel: string;
  onPress?: () => void;
}

export function CountdownRow({
  minutes,
  isMuted,
  title,
  badge,
  subtitle,
  children,
  note,
  ...rowProps
}: CountdownRowProps): ReactElement {
  const isStacked = useHasLargeText();
  const countdown = <Countdown minutes={minutes} isMuted={isMuted} isInline={isStacked} />;
  return (
    <ListRow {...rowProps}>
      {!isStacked && countdown}
      <View style={styles.content}>
        {isStacked && countdown}
        <View style={styles.titleLine}>
          {badge}
          <AppText variant="rowTitle">{title}</AppText>
        </View>
        {subtitle !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {subtitle}
          </AppText>
        )}
        <View style={styles.details}>{children}</View>
        {note && (
          <AppText variant="metadata" color={TONE_TOKENS[note.tone].foreground}>
            {note.text}
          </AppText>
        )}
      </View>
      {rowProps.onPress && <Icon name="chevron-forward" color="textSubtle" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
