import { createHash } from 'node:crypto';
import { createSerialQueue } from '@nearside/link';
import { escapeMarkup } from '../markup';
import { runPowerShell, type Programs } from '../programs';
import type { AlertPresenter, NativeAlert } from '../types';

const TAG_LENGTH = 16;
const MAX_TRACKED_COUNT = 200;

const SETUP_SCRIPT = `
$appId = 'Nearside.Companion'
$null = [Windows.UI.Notifications.ToastNotificationManager, Windows.UI.Notifications, ContentType = WindowsRuntime]
$null = [Windows.Data.Xml.Dom.XmlDocument, Windows.Data.Xml.Dom.XmlDocument, ContentType = WindowsRuntime]`;

// The registry key gives an unpackaged program its name in toasts and in Windows' settings.
const SHOW_SCRIPT = `${SETUP_SCRIPT}
[Microsoft.Win32.Registry]::SetValue("HKEY_CURRENT_USER\\Software\\Classes\\AppUserModelId\\$appId", 'DisplayName', 'Nearside')
$xml = New-Object Windows.Data.Xml.Dom.XmlDocument
$xml.LoadXml($data.xml)
$toast = New-Object Windows.UI.Notifications.ToastNotification $xml
$toast.Tag = $data.tag
$toast.Group = $appId
[Windows.UI.Notifications.ToastNotificationManager]::CreateToastNotifier($appId).Show($toast)`;

const CLOSE_SCRIPT = `${SETUP_SCRIPT}
[Windows.UI.Notifications.ToastNotificationManager]::History.Remove($data.tag, $appId, $appId)`;

const deriveTag = (key: string) =>
  createHash('sha256').update(key).digest('hex').slice(0, TAG_LENGTH);

function createToastXml({ title, body, isSilent, isUrgent }: NativeAlert): string {
  return [
    `<toast duration="${isUrgent ? 'long' : 'short'}">`,
    '<visual><binding template="ToastGeneric">',
    `<text>${escapeMarkup(title)}</text><text>${escapeMarkup(body)}</text>`,
    '</binding></visual>',
    `<audio silent="${isSilent}"/>`,
    '</toast>',
  ].join('');
}

/** Windows reports clicks and buttons only to a registered COM server, so toasts have neither. */
export function createWindowsAlertPresenter(programs: Programs): AlertPresenter {
  const enqueue = createSerialQueue();
  /** Avoids starting PowerShell to close an alert that was never shown. */
  const shownKeys = new Set<string>();
  return {
    show(alert) {
      const [oldestKey] = shownKeys.add(alert.key);
      if (oldestKey !== undefined && shownKeys.size > MAX_TRACKED_COUNT)
        shownKeys.delete(oldestKey);
      return enqueue(() =>
        runPowerShell(programs, SHOW_SCRIPT, {
          xml: createToastXml(alert),
          tag: deriveTag(alert.key),
        }),
      );
    },
    async close(key) {
      if (shownKeys.delete(key))
        await enqueue(() => runPowerShell(programs, CLOSE_SCRIPT, { tag: deriveTag(key) }));
    },
    stop: () => shownKeys.clear(),
  };
}
