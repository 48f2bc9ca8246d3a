import { Message } from '@jellybrick/dbus-next';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPrivateBus } from '../../../../test/private-bus';
import { connectToBus } from '../dbus';
import { createLinuxAlertPresenter } from './linux';

const NAME = 'org.freedesktop.Notifications';
const PATH = '/org/freedesktop/Notifications';

const formatArguments = (direction, ...types) =>
  types.map((type) => `<arg direction="${direction}" type="${type}"/>`).join('');

const INTROSPECTION = `<node><interface name="${NAME}">
  <method name="GetCapabilities">${formatArguments('out', 'as')}</method>
  <method name="Notify">
    ${formatArguments('in', 's', 'u', 's', 's', 's', 'as', 'a{sv}', 'i')}${formatArguments('out', 'u')}
  </method>
  <method name="CloseNotification">${formatArguments('in', 'u')}</method>
  <signal name="ActionInvoked">${formatArguments('out', 'u', 's')}</signal>
</interface></node>`;

async function startService(busAddress) {
  const bus = await connectToBus(busAddress);
  onTestFinished(() => bus.disconnect());
  const service = {
    received: [],
    closedIds: [],
    capabilities: ['actions', 'body', 'body-markup'],
    invokeAction: (id, actionKey) =>
      bus.send(Message.newSignal(PATH, NAME, 'ActionInvoked', 'us', [id, actionKey])),
  };
  /** Each returns the reply's signature and body. */
  const methods = {
    Introspect: () => ['s', [INTROSPECTION]],
    GetCapabilities: () => ['as', [service.capabilities]],
    Notify(_appName, replacesId, _icon, summary, body, actions, hints) {
      const count = service.received.push({ replacesId, summary, body, actions, hints });
      return ['u', [replacesId || count]];
    },
    CloseNotification(id) {
      service.closedIds.push(id);
      return ['', []];
    },
  };
  bus.addMethodHandler((message) => {
    bus.send(Message.newMethodReturn(message, ...methods[message.member](...message.body)));
    return true;
  });
  await bus.requestName(NAME, 0);
  return service;
}

async function startPresenter() {
  const busAddress = await startPrivateBus();
  const presenter = createLinuxAlertPresenter(busAddress);
  onTestFinished(presenter.stop);
  return { busAddress, presenter };
}

async function startPresenterWithService() {
  const { busAddress, presenter } = await startPresenter();
  return { presenter, service: await startService(busAddress) };
}

function createAlert(fields = {}) {
  return {
    key: 'a',
    title: 'Mina',
    body: 'Hi',
    isSilent: false,
    isUrgent: false,
    actions: [],
    onClick() {},
    ...fields,
  };
}

test('escapes the body for a service that renders markup', async () => {
  const { presenter, service } = await startPresenterWithService();
  await presenter.show(createAlert({ title: 'A & B', body: 'I <3 you & <b>x</b>' }));
  expect(service.received).toMatchObject([
    { summary: 'A & B', body: 'I &lt;3 you &amp; &lt;b&gt;x&lt;/b&gt;' },
  ]);
});

test('leaves the body literal for a service without markup', async () => {
  const { presenter, service } = await startPresenterWithService();
  service.capabilities = ['body'];
  await presenter.show(createAlert({ body: 'I <3 you' }));
  expect(service.received[0].body).toBe('I <3 you');
});

test('suppresses the sound of a silent alert', async () => {
  const { presenter, service } = await startPresenterWithService();
  await presenter.show(createAlert({ isSilent: true }));
  expect(service.received[0].hints['suppress-sound'].value).toBe(true);
});

test('replaces the alert that has the same key', async () => {
  const { presenter, service } = await startPresenterWithService();
  await Promise.all([presenter.show(createAlert()), presenter.show(createAlert())]);
  expect(service.received.map(({ replacesId }) => replacesId)).toEqual([0, 1]);
});

test('closes an alert by its key', async () => {
  const { presenter, service } = await startPresenterWithService();
  await presenter.show(createAlert({ key: 'a' }));
  await presenter.show(createAlert({ key: 'b' }));
  await presenter.close('b');
  expect(service.closedIds).toEqual([2]);
});

test('reports a click on the alert', async () => {
  const { presenter, service } = await startPresenterWithService();
  const onClick = vi.fn();
  await presenter.show(createAlert({ onClick }));
  service.invokeAction(1, 'default');
  await expect.poll(() => onClick).toHaveBeenCalledOnce();
});

test('runs the action whose button was pressed', async () => {
  const { presenter, service } = await startPresenterWithService();
  const pressedLabels = [];
  const actions = ['Answer', 'Decline'].map((label) => ({
    label,
    run: () => pressedLabels.push(label),
  }));
  await presenter.show(createAlert({ actions }));
  const [{ actions: keysAndLabels }] = service.received;
  service.invokeAction(1, keysAndLabels[keysAndLabels.indexOf('Decline') - 1]);
  await expect.poll(() => pressedLabels).toEqual(['Decline']);
});

test('uses a service that starts after a failed alert', async () => {
  const { busAddress, presenter } = await startPresenter();
  await expect(presenter.show(createAlert())).rejects.toThrow();
  const service = await startService(busAddress);
  await presenter.show(createAlert());
  expect(service.received).toHaveLength(1);
});
