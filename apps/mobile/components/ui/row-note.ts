import type { Tone } from '@/constants/theme';

/** The line at the foot of a `CountdownRow`. */
export interface RowNote {
  text: string;
  tone: Tone;
}
