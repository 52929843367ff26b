import type { ConfirmationRequest } from '@/dependencies';

export function confirmInBrowser({ title, message = '' }: ConfirmationRequest): Promise<boolean> {
  return Promise.resolve(window.confirm(`${title}\n\n${message}`));
}

export function describeSystemSettings(): Promise<void> {
  window.alert('On a phone, this opens Pylon’s page in the system settings.');
  return Promise.resolve();
}
