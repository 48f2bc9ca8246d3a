import { runInBackground, type ReadonlyStore, type Unsubscribe } from '@nearside/link';
import { SECOND_MS, truncateCodePoints } from '@nearside/protocol';
import type { DesktopServices } from './os/services';
import type { AlertAction } from './os/types';
import type { Settings } from './settings';

export const ALERT_WINDOW_MS = 5 * SECOND_MS;
export const MAX_ALERTS_PER_WINDOW = 4;
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 400;

export interface Alert {
  /** Selects the user's preference. `device` alerts have none, and are always shown. */
  category: 'notifications' | 'texts' | 'calls' | 'device';
  /** An alert replaces the earlier one with the same key. */
  key: string;
  title: string;
  body: string;
  isSilent?: boolean;
  /** The UI route that a click opens. */
  path?: string;
  /** Buttons, where the system has them. */
  actions?: AlertAction[];
}

/** Native alerts, which also appear while the window is closed. No method throws. */
export interface Alerts {
  show(alert: Alert): void;
  close(key: string): void;
}

function isCategoryEnabled(category: Alert['category'], settings: Settings): boolean {
  return {
    notifications: settings.alertsForNotifications,
    texts: settings.alertsForTexts,
    calls: settings.alertsForCalls,
    device: true,
  }[category];
}

/** D-Bus strings and toast XML cannot hold most control characters. */
function formatText(text: string, maxLength: number): string {
  return truncateCodePoints(text.replace(/[^\P{Cc}\n\t]/gu, ''), maxLength);
}

function createSummary(alertCount: number): Alert {
  return {
    category: 'notifications',
    key: 'summary',
    title: `${alertCount} more notifications`,
    body: 'Open Nearside to see them',
    isSilent: true,
  };
}

/**
 * Shows at most `MAX_ALERTS_PER_WINDOW` alerts in each `ALERT_WINDOW_MS`. The rest wait for the
 * next window, where several become one summary. Calls and device alerts never wait.
 */
export function createAlerts(
  {
    alertPresenter,
    scheduler,
    logger,
  }: Pick<DesktopServices, 'alertPresenter' | 'scheduler' | 'logger'>,
  settings: ReadonlyStore<Settings>,
  openWindow: (path?: string) => Promise<void>,
): Alerts & { stop(): void } {
  const deferredAlerts = new Map<string, Alert>();
  let shownCount = 0;
  let cancelWindow: Unsubscribe | null = null;

  function presentAlert({
    category,
    key,
    title,
    body,
    isSilent = false,
    path,
    actions = [],
  }: Alert) {
    const shown = alertPresenter.show({
      key,
      title: formatText(title, MAX_TITLE_LENGTH),
      body: formatText(body, MAX_BODY_LENGTH),
      isSilent,
      isUrgent: category === 'calls' && actions.length > 0,
      actions,
      onClick: () => runInBackground(logger, 'window.open', openWindow(path)),
    });
    runInBackground(logger, 'alert.show', shown);
  }

  function presentLimitedAlert(alert: Alert) {
    if (shownCount >= MAX_ALERTS_PER_WINDOW) {
      deferredAlerts.set(alert.key, alert);
      return;
    }
    shownCount += 1;
    cancelWindow ??= scheduler.schedule(ALERT_WINDOW_MS, endWindow);
    presentAlert(alert);
  }

  function endWindow() {
    const alerts = [...deferredAlerts.values()];
    deferredAlerts.clear();
    shownCount = 0;
    cancelWindow = null;
    const [firstAlert] = alerts;
    if (firstAlert)
      presentLimitedAlert(alerts.length === 1 ? firstAlert : createSummary(alerts.length));
  }

  return {
    show(alert) {
      if (!isCategoryEnabled(alert.category, settings.getState())) return;
      if (alert.category === 'calls' || alert.category === 'device') presentAlert(alert);
      else presentLimitedAlert(alert);
    },
    close(key) {
      deferredAlerts.delete(key);
      runInBackground(logger, 'alert.close', alertPresenter.close(key));
    },
    stop() {
      cancelWindow?.();
      alertPresenter.stop();
    },
  };
}
