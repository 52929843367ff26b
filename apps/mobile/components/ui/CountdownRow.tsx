import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { AppText } from './AppText';
import { Countdown } from './Countdown';
import { ListRow } from './ListRow';

interface CountdownRowProps extends AccessibilityProps {
  minutes: number | null;
  isMuted?: boolean;
  title: string;
  /** Precedes the title on its line. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** The lines below the title. */
  children?: ReactNode;
  /** Replaces all of the row's content for screen readers. */
  accessibilityLabel: string;
  onPress?: () => void;
}

export function CountdownRow({
  minutes,
  isMuted,
  title,
  badge,
  trailing,
  children,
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
        {children}
      </View>
      {trailing}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
