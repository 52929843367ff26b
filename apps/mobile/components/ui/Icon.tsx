import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import elevator from '@/assets/glyphs/elevator.png';
import escalator from '@/assets/glyphs/escalator.png';
import run from '@/assets/glyphs/run.png';
import { ICON_SIZES, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Symbols that Ionicons lacks. Three small images replace a second icon font of 1.3 MB. */
const GLYPH_IMAGES = { elevator, escalator, run };

type GlyphName = keyof typeof GLYPH_IMAGES;
export type IconName = IoniconsIconName | GlyphName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPH_IMAGES;
}

/** Hidden from screen readers: the enclosing row or button carries the label. */
export function Icon({ name, size = ICON_SIZES.row, color = 'textDefault' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (isGlyphName(name)) {
    return (
      <Image aria-hidden source={GLYPH_IMAGES[name]} tintColor={colors[color]} style={{ width: size, height: size }} />
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
