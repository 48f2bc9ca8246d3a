import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { describe, expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';

const PAGE_URL = 'https://example.com/recipes?id=7&lang=fr';

async function startLinkDevices() {
  const devices = await startPairedDevices();
  const { phone, desktop, pairingId } = devices;
  return {
    ...devices,
    sendToPhone: () => desktop.api.links.send({ pairingId, address: PAGE_URL }),
    sendToDesktop: () => phone.runtime.features.links.sendLink(devices.getPhonePeer(), PAGE_URL),
    listPhoneLinks: () => phone.runtime.features.links.pendingLinks.getState().links,
    listOpenedUrls: () => phone.browser.store.getState().openedUrls,
    async listDesktopLinks() {
      for await (const links of await desktop.api.links.observe({ pairingId })) return links;
    },
  };
}

describe('on the phone', () => {
  it('waits for the user before opening a link', async () => {
    const { sendToPhone, listPhoneLinks, listOpenedUrls } = await startLinkDevices();
    await sendToPhone();
    expect(listPhoneLinks()).toMatchObject([{ url: PAGE_URL, senderName: 'Studio Laptop' }]);
    expect(listOpenedUrls()).toEqual([]);
  });

  it('opens a link with one tap on its notification', async () => {
    const { phone, sendToPhone, listPhoneLinks, listOpenedUrls } = await startLinkDevices();
    phone.lifecycle.setAppOpen(false);
    await sendToPhone();
    phone.notifier.tap(phone.notifier.store.getState().notices[0].id);
    await expect.poll(listPhoneLinks).toEqual([]);
    expect(listOpenedUrls()).toEqual([PAGE_URL]);
  });

  it('dismisses the notification of an earlier process when the computer is unpaired', async () => {
    const { phone, pairingId, sendToPhone } = await startLinkDevices();
    phone.lifecycle.setAppOpen(false);
    await sendToPhone();
    const { notices } = phone.notifier.store.getState();
    await phone.restart();
    // A killed process does not dismiss its notifications.
    await phone.notifier.show(notices[0]);
    await phone.runtime.link.unpair(pairingId);
    expect(phone.notifier.store.getState().notices).toEqual([]);
  });

  it('opens a link from Activity after a restart', async () => {
    const { phone, sendToPhone, listOpenedUrls } = await startLinkDevices();
    await sendToPhone();
    await phone.restart();
    const { activity } = phone.runtime;
    await activity.runAction(activity.store.getState().entries[0], 'open');
    expect(listOpenedUrls()).toEqual([PAGE_URL]);
  });

  it('asks once about a link that was sent twice', async () => {
    const { sendToPhone, listPhoneLinks } = await startLinkDevices();
    await sendToPhone();
    await sendToPhone();
    expect(listPhoneLinks()).toHaveLength(1);
  });

  it('keeps the link when no browser is installed', async () => {
    const { phone, sendToPhone, listPhoneLinks } = await startLinkDevices();
    phone.browser.store.setState({ isInstalled: false });
    await sendToPhone();
    const opened = phone.runtime.features.links.openLink(listPhoneLinks()[0].id, PAGE_URL);
    await expect(opened).rejects.toMatchObject({ code: 'no_browser' });
    expect(listPhoneLinks()).toHaveLength(1);
  });
});

describe('on the computer', () => {
  it('opens a link only after a click on the alert’s button', async () => {
    const { desktop, sendToDesktop } = await startLinkDevices();
    const { alertPresenter, shell } = desktop.services;
    await sendToDesktop();
    expect(shell.openedUrls).toEqual([]);
    alertPresenter.shown.at(-1).actions[0].run();
    await expect.poll(() => shell.openedUrls).toEqual([PAGE_URL]);
  });

  it('keeps an unanswered link across a restart', async () => {
    const { desktop, sendToDesktop, listDesktopLinks } = await startLinkDevices();
    await sendToDesktop();
    await desktop.restart();
    expect(await listDesktopLinks()).toMatchObject([{ url: PAGE_URL }]);
  });
});

describe('open-link', () => {
  async function runOpenLink({ desktop }, ...args) {
    let output = '';
    const write = (text) => (output += text);
    const allArgs = ['open-link', ...args, '--data-directory', desktop.dataDirectory];
    return { exitStatus: await runCli(allArgs, { writeOut: write, writeErr: write }), output };
  }

  it('prints the address that it sent', async () => {
    expect(await runOpenLink(await startLinkDevices(), 'example.com', '--json')).toEqual({
      exitStatus: 0,
      output: '{"url":"https://example.com/","status":"sent"}\n',
    });
  });

  it('refuses another scheme and names the cause', async () => {
    expect(await runOpenLink(await startLinkDevices(), 'ftp://example.com')).toEqual({
      exitStatus: 1,
      output: expect.stringContaining('Only http and https'),
    });
  });

  it('fails while the phone is offline', async () => {
    const devices = await startLinkDevices();
    devices.phone.network.setConnection('none');
    await devices.waitForRoute(null);
    expect(await runOpenLink(devices, PAGE_URL)).toEqual({
      exitStatus: 1,
      output: expect.stringContaining('Not connected'),
    });
  });
});
