import { SECOND_MS } from '@pylon/core';
import type { LocalNotification, PushGateway } from '@/services/notifications/push-gateway';
import { createFakePushGateway } from './fake-push-gateway';

const BANNER_DURATION_MS = 6 * SECOND_MS;

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1; padding: 12px 16px; border-radius: 16px; cursor: pointer;
  background: #3f3f46; color: white; box-shadow: 0 4px 16px #0006; font: 14px/1.4 system-ui; white-space: pre-line;
`;

function showBanner({ title, body }: LocalNotification, onClick: () => void): void {
  const banner = document.createElement('div');
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.append(heading, `\n${body}`);
  banner.dataset.testid = 'preview-notification';
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/**
 * Shows the fake gateway's notifications as banners over the preview, and logs them. The gateway is `pushGateway` in the
 * browser's console. Open the preview with `?notifications=denied` to start without the permission.
 */
export function createBrowserPushGateway(): PushGateway {
  const isDenied = new URLSearchParams(window.location.search).get('notifications') === 'denied';
  const pushGateway = createFakePushGateway({
    permissionStatus: isDenied ? 'denied' : 'granted',
    onDeliver: notification => {
      console.info(`Notification: ${notification.title}. ${notification.body}`);
      showBanner(notification, () => pushGateway.tapNotification(notification));
    },
  });
  setInterval(() => pushGateway.deliverDueNotifications(Date.now()), SECOND_MS);
  Object.assign(window, { pushGateway });
  return pushGateway;
}
