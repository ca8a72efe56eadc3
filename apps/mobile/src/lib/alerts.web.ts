import { toastAlert, type Alert } from './alert';

// In a browser an alert is a toast, which needs no permission and carries its own button.

export async function allowAlerts(): Promise<void> {}

export async function showAlert(alert: Alert): Promise<void> {
  toastAlert(alert);
}

export function startAlerts(): () => void {
  return () => undefined;
}
