import { alertWindowSchema, findTripNameError, type AlertWindow, type Trip } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TripNameField } from '@/components/planning/TripNameField';
import { PermissionBanner } from '@/components/tracking/PermissionBanner';
import { Button } from '@/components/ui/Button';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { usePermission, useSettings } from '@/hooks/useStores';
import { AlertWindowFields } from './AlertWindowFields';

/** The weekday morning commute. */
const DEFAULT_ALERT_WINDOW: AlertWindow = { days: [1, 2, 3, 4, 5], start: '07:00', end: '09:30' };

export interface FavoriteDraft extends Pick<Trip, 'alertWindow'> {
  name: string;
}

interface FavoriteFormProps {
  draft: FavoriteDraft;
  onChange: (draft: FavoriteDraft) => void;
  onDelete: () => void;
  onOpenSettings: () => void;
}

export function getDraftErrors({ name, alertWindow }: FavoriteDraft): Record<keyof FavoriteDraft, string | undefined> {
  return {
    name: findTripNameError(name),
    alertWindow: alertWindowSchema.nullable().safeParse(alertWindow).error?.issues[0]?.message,
  };
}

export function FavoriteForm({ draft, onChange, onDelete, onOpenSettings }: FavoriteFormProps): ReactElement {
  const { requestPermission } = usePermission();
  const { notificationsOn } = useSettings().settings;
  const errors = getDraftErrors(draft);

  function setAlertsEnabled(isEnabled: boolean): void {
    onChange({ ...draft, alertWindow: isEnabled ? DEFAULT_ALERT_WINDOW : null });
    if (isEnabled && notificationsOn) void requestPermission();
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <TripNameField name={draft.name} error={errors.name} onChangeName={name => onChange({ ...draft, name })} />
      <View>
        <SwitchRow
          icon="notifications-outline"
          title="Alert notifications"
          subtitle="Hear about delays on this trip, on the days and at the times you choose"
          value={draft.alertWindow !== null}
          onValueChange={setAlertsEnabled}
        />
        {draft.alertWindow && (
          <AlertWindowFields
            alertWindow={draft.alertWindow}
            error={errors.alertWindow}
            onChange={alertWindow => onChange({ ...draft, alertWindow })}
          />
        )}
      </View>
      {draft.alertWindow && <PermissionBanner onOpenSettings={onOpenSettings} />}
      {draft.alertWindow && !notificationsOn && (
        <NoticeButton
          tone="neutral"
          icon="notifications-off"
          title="Notifications are off"
          message="Turn them on in Settings to get this trip’s alerts."
          accessibilityHint="Opens Settings"
          onPress={onOpenSettings}
        />
      )}
      <Button label="Delete favorite" variant="destructive" icon="trash-outline" onPress={onDelete} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
