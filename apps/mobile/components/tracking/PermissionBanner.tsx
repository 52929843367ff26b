import type { ReactElement } from 'react';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { usePermission, useSettings } from '@/hooks/useStores';

interface PermissionBannerProps {
  onOpenSettings: () => void;
}

/** Appears only while the rider expects notifications and the system blocks them. */
export function PermissionBanner({ onOpenSettings }: PermissionBannerProps): ReactElement | null {
  const { permissionStatus } = usePermission();
  const { settings } = useSettings();
  if (permissionStatus !== 'denied' || !settings.notificationsOn) return null;
  return (
    <NoticeButton
      tone="neutral"
      icon="notifications-off"
      title="Notifications are blocked"
      message="Allow them in Settings to get alerts."
      accessibilityHint="Opens Settings"
      onPress={onOpenSettings}
    />
  );
}
