import { SERVICE_TIME_ZONE } from '@pylon/core';
import type { ReactElement } from 'react';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import type { DateTimeInputProps } from '@/dependencies';
import { useTheme } from '@/hooks/useTheme';

/** The Swedish format is the one that HTML inputs use: "2026-10-28 15:04". */
const INPUT_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: SERVICE_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

type InputValues = Record<DateTimeInputProps['mode'], string>;

function formatInputValues(instant: number): InputValues {
  const [date = '', time = ''] = INPUT_FORMAT.format(instant).split(' ');
  return { date, time };
}

function parseAsUtc({ date, time }: InputValues): number {
  return Date.parse(`${date}T${time}Z`);
}

/** Returns the instant of `values`, assuming the UTC offset in force at `referenceTime`. */
function parseInputValues(values: InputValues, referenceTime: number): number {
  return referenceTime + parseAsUtc(values) - parseAsUtc(formatInputValues(referenceTime));
}

export function BrowserDateTimeInput({ mode, time, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const values = formatInputValues(time);

  function handleChange(value: string): void {
    if (value === '') return;
    const newValues = { ...values, [mode]: value };
    // The second pass applies the UTC offset of the new date.
    onChange(parseInputValues(newValues, parseInputValues(newValues, time)));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={values[mode]}
      onChange={event => handleChange(event.target.value)}
      style={{
        height: MIN_TOUCH_TARGET,
        padding: `0 ${SPACING.md}px`,
        border: 0,
        borderRadius: RADII.chip,
        font: '17px system-ui',
        color: colors.textDefault,
        background: colors.surfaceControl,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
