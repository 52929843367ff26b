import { REFRESH_SECONDS_OPTIONS } from '@pylon/core';
import type { ReactElement } from 'react';
import { AboutSection } from '@/components/settings/AboutSection';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { OptionsRow } from '@/components/settings/OptionsRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackScreen } from '@/components/ui/StackScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/hooks/useStores';

const REFRESH_OPTIONS = REFRESH_SECONDS_OPTIONS.map(value => ({
  value,
  label: `${value} s`,
  accessibilityLabel: `Every ${value} seconds`,
}));

export function SettingsScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <StackScreen title="Settings">
      <ScreenScrollView>
        <SectionLabel label="Notifications" />
        <NotificationSettings />

        <SectionLabel label="Live data" />
        <OptionsRow
          icon="refresh"
          title="Refresh interval"
          subtitle="How often train times update"
          options={REFRESH_OPTIONS}
          value={settings.refreshSeconds}
          onChange={refreshSeconds => updateSettings({ refreshSeconds })}
        />
        <SwitchRow
          icon="calendar-outline"
          title="Include scheduled trains"
          subtitle="Always shown when there is no live data"
          value={settings.showScheduled}
          onValueChange={showScheduled => updateSettings({ showScheduled })}
        />

        <SectionLabel label="Accessibility" />
        <SwitchRow
          icon="elevator"
          title="Step-free mode"
          subtitle="Allows time to transfer by elevator, and warns about elevator outages only"
          value={settings.stepFreeOn}
          onValueChange={stepFreeOn => updateSettings({ stepFreeOn })}
        />

        <SectionLabel label="About" />
        <AboutSection />
      </ScreenScrollView>
    </StackScreen>
  );
}
