import { createApiUrl, TOKEN_PARAMETER, toSocketUrl } from '@nearside/desktop/src/shared/api-paths';
import {
  VIEWER_SOCKET_PATH,
  type CompanionMessage,
  type ViewerMessage,
} from '@nearside/desktop/src/shared/viewer-api';
import type { Desktop } from '@nearside/dev/devices/desktop';
import type { NodePhone } from '@nearside/dev/devices/node-phone';
import { allowSharing } from '@nearside/dev/devices/screen-consent';
import { loadSampleApps } from '@nearside/dev/sample-data/apps';
import type { Input } from '@nearside/protocol/features/control';
import { decodeVideoPacket, type VideoPacket } from '@nearside/protocol/features/video-packet';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { startPairedDevices, type DevicesOptions } from './devices';
import { getWidgetCenter, SMALL_VIDEO_SIZE } from './screen-steps';

export type TestViewer = ReturnType<typeof openViewer>;

/** Connects as the UI's viewer does. It acknowledges each frame while `isAcknowledging` is true. */
export function openViewer(desktop: Desktop, pairingId: string, packageName?: string) {
  const { origin, searchParams } = new URL(desktop.uiUrl);
  const companion = { origin, token: searchParams.get(TOKEN_PARAMETER)! };
  const socket = new WebSocket(
    toSocketUrl(
      createApiUrl(companion, VIEWER_SOCKET_PATH, {
        pairingId,
        ...(packageName && { packageName }),
      }),
    ),
  );
  const send = (message: ViewerMessage) => socket.send(JSON.stringify(message));
  const viewer = {
    frames: [] as VideoPacket[],
    messages: [] as CompanionMessage[],
    isAcknowledging: true,
    send,
    sendInput: (input: Input) => send({ type: 'input', input }),
    close: () => socket.close(),
    getState: () => viewer.messages.findLast((message) => message.type === 'state')?.state,
    waitForMessage: (message: CompanionMessage) =>
      expect.poll(() => viewer.messages).toContainEqual(message),
    waitForFrame: () => expect.poll(() => viewer.frames.length).toBeGreaterThan(0),
  };
  socket.on('message', (data: Buffer, isBinary) => {
    if (!isBinary) return void viewer.messages.push(JSON.parse(data.toString()));
    const frame = decodeVideoPacket(data);
    viewer.frames.push(frame);
    if (viewer.isAcknowledging) send({ type: 'acknowledge', sequence: frame.sequence });
  });
  return viewer;
}

export async function waitForConsentRequest(phone: NodePhone) {
  const { store } = phone.runtime.features.screen;
  await expect.poll(() => store.getState().status).toBe('explaining');
  return store.getState().stream!;
}

/** Paired devices with the sample apps, and with Screen and Apps turned on. */
export async function startScreenDevices(options: DevicesOptions = {}) {
  const devices = await startPairedDevices({
    ...options,
    phone: { ...options.phone, prepare: loadSampleApps },
  });
  const { phone, desktop, pairingId } = devices;
  phone.screenCapture.setVideoSize(SMALL_VIDEO_SIZE);
  await phone.runtime.toggles.setEnabled(pairingId, 'screen', true);
  await phone.runtime.toggles.setEnabled(pairingId, 'apps', true);
  await expect
    .poll(() => devices.getDesktopPeer().store.getState().profile?.enabledFeatures)
    .toContain('apps');
  return {
    ...devices,
    openViewer: (packageName?: string) => openViewer(desktop, pairingId, packageName),
  };
}

/** Resolves once `viewer`, of the whole screen or of `packageName`, has received a frame. */
export async function startSharing({
  packageName,
  ...options
}: DevicesOptions & { packageName?: string } = {}) {
  const devices = await startScreenDevices(options);
  const { phone } = devices;
  const viewer = devices.openViewer(packageName);
  await allowSharing(phone);
  await viewer.waitForFrame();

  function sendPointer(action: 'down' | 'up', label: string, target = viewer) {
    target.sendInput({
      type: 'pointer',
      action,
      pointerId: 0,
      ...getWidgetCenter(phone.display.getScene(), label),
    });
  }

  return {
    ...devices,
    viewer,
    sendPointer,
    clickWidget(label: string, target = viewer) {
      sendPointer('down', label, target);
      sendPointer('up', label, target);
    },
    findWidget: (label: string) =>
      phone.display
        .layOutWindows()
        .flatMap(({ widgets }) => widgets)
        .find((widget) => widget.label === label),
    listVisibleApps: () => phone.display.layOutWindows().map(({ app }) => app.label),
  };
}
