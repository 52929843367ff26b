import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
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
    <NoticeBanner
      tone="neutral"
      icon="notifications-off"
      title="Notifications are blocked"
      message="You won’t get stop reminders or alerts."
      action={{ label: 'Go to Settings', onPress: onOpenSettings }}
    />
  );
}
