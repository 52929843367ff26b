import type { Alert } from '@pylon/core';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const SEVERITY_DISPLAY: Record<Alert['severity'], { label: string; tone: Tone; icon: IconName }> = {
  suspension: { label: 'Service suspended', tone: 'critical', icon: 'remove-circle' },
  delay: { label: 'Delay', tone: 'warning', icon: 'warning' },
  info: { label: 'Notice', tone: 'neutral', icon: 'information-circle' },
};
