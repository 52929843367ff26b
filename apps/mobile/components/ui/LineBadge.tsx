import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useLineColor } from '@/hooks/useLineColor';
import { getReadableTextColor } from '@/utils/contrast';
import { AppText } from './AppText';

const DEFAULT_DIAMETER = 24;
const FONT_SIZE_PER_DIAMETER = 11 / DEFAULT_DIAMETER;

interface LineBadgeProps {
  lineId: string;
  /** A fixed size. By default the badge grows with the system font scale. */
  diameter?: number;
}

/** A line's code on its color. The enclosing row names the line in its accessibility label. */
export function LineBadge({ lineId, diameter }: LineBadgeProps): ReactElement {
  const backgroundColor = useLineColor(lineId);
  const fontScale = useFontScale();
  const size = diameter ?? DEFAULT_DIAMETER * fontScale;
  const codeStyle = {
    color: getReadableTextColor(backgroundColor),
    fontSize: size * FONT_SIZE_PER_DIAMETER,
    lineHeight: size,
  };
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <AppText allowFontScaling={false} style={[styles.code, codeStyle]}>
        {lineId}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.full },
  code: { fontWeight: '700', textAlign: 'center' },
});
