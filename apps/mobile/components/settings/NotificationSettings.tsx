import { ALIGHT_STOPS_BEFORE_OPTIONS } from '@pylon/core';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePermission, useSettings } from '@/hooks/useStores';
import { formatCount } from '@/utils/format-text';
import { OptionsRow } from './OptionsRow';
import { PermissionRow } from './PermissionRow';

function formatAlightTiming(stopCount: number): string {
  return stopCount === 0 ? 'As the train nears your station' : `${formatCount(stopCount, 'stop')} before your station`;
}

const ALIGHT_OPTIONS = ALIGHT_STOPS_BEFORE_OPTIONS.map(value => ({
  value,
  label: String(value),
  accessibilityLabel: formatAlightTiming(value),
}));

export function NotificationSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const { requestPermission } = usePermission();

  function setNotificationsOn(notificationsOn: boolean): void {
    updateSettings({ notificationsOn });
    if (notificationsOn) void requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Trip notifications"
        subtitle="Your train’s progress and new alerts"
        value={settings.notificationsOn}
        onValueChange={setNotificationsOn}
      />
      <PermissionRow />
      {settings.notificationsOn && (
        <>
          <OptionsRow
            icon="exit-outline"
            title="“Time to get off” prompt"
            subtitle={formatAlightTiming(settings.alightStopsBefore)}
            options={ALIGHT_OPTIONS}
            value={settings.alightStopsBefore}
            onChange={alightStopsBefore => updateSettings({ alightStopsBefore })}
          />
          <SwitchRow
            icon="swap-horizontal"
            title="Transfer prompt"
            subtitle="Says whether to walk or hurry"
            value={settings.transferPromptOn}
            onValueChange={transferPromptOn => updateSettings({ transferPromptOn })}
          />
        </>
      )}
    </>
  );
}
