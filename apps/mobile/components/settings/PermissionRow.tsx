import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useDependencies } from '@/hooks/useDependencies';
import { usePermission } from '@/hooks/useStores';

const TITLE = 'Notification permission';

export function PermissionRow(): ReactElement {
  const { openSystemSettings } = useDependencies();
  const { permissionStatus, requestPermission } = usePermission();

  // iOS lists an app's notification settings only after the app has asked for the permission.
  if (permissionStatus === 'undetermined') {
    return (
      <SettingsRow
        icon="help-circle-outline"
        title={TITLE}
        subtitle="Not set · Tap to allow"
        onPress={() => void requestPermission()}
      />
    );
  }
  const isGranted = permissionStatus === 'granted';
  return (
    <SettingsRow
      icon={isGranted ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      title={TITLE}
      subtitle={`${isGranted ? 'Allowed' : 'Denied'} · Open Settings`}
      subtitleColor={isGranted ? 'textMuted' : 'statusCritical'}
      trailing={<Icon name="open-outline" color="textSubtle" />}
      accessibilityRole="link"
      onPress={() => void openSystemSettings()}
    />
  );
}
