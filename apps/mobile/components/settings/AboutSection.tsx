import type { ReactElement } from 'react';
import appConfig from '@/app.json';
import { SettingsRow } from '@/components/ui/SettingsRow';

const DATA_SOURCE_TEXT =
  'Train positions, schedules, alerts and outages come from the Washington Metropolitan Area Transit Authority ' +
  '(WMATA). Pylon is not affiliated with or endorsed by WMATA. Times are Pylon’s own estimates.';

const PRIVACY_TEXT =
  'Pylon has no accounts, ads or analytics, and never uses your location. Your favorites and settings stay on this ' +
  'phone. Pylon’s server receives the stations and lines you look up or track, and doesn’t store them. While ' +
  'notifications are on, it keeps a push token and random ids for this phone and its tracked trip. Crash reports ' +
  'contain no stations, trip names or device ids.';

export function AboutSection(): ReactElement {
  return (
    <>
      <SettingsRow title="Data source" subtitle={DATA_SOURCE_TEXT} />
      <SettingsRow title="Privacy" subtitle={PRIVACY_TEXT} />
      <SettingsRow title="Version" subtitle={appConfig.expo.version} />
    </>
  );
}
