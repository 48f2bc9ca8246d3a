import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPrivateBus } from '../../../../test/private-bus';
import {
  ADAPTER_ADDRESS,
  startBluez,
  startOfono,
  startPipeWire,
} from '../../../../test/telephony-services';
import { createTemporaryDirectory } from '../../../../test/temporary-directory';
import { createHandsFree } from '.';
import { createLinuxHandsFree } from './linux';

const logger = { log() {} };

function observeState(handsFree) {
  let state;
  onTestFinished(handsFree.observe((nextState) => (state = nextState)));
  return () => state;
}

async function startLinux() {
  const buses = { session: await startPrivateBus(), system: await startPrivateBus() };
  const handsFree = createLinuxHandsFree(buses, logger);
  const getState = observeState(handsFree);
  const waitForStatus = (status) => expect.poll(() => getState()?.status).toBe(status);
  return { buses, handsFree, getState, waitForStatus };
}

test.each([
  ['win32', 'windows_unsupported'],
  ['darwin', 'macos_unsupported'],
])('%s reports %s', (platform, status) => {
  expect(observeState(createHandsFree(platform, logger))()).toMatchObject({ status, gateways: [] });
});

test('a computer without a bus has no Bluetooth', async () => {
  const address = `unix:path=${join(createTemporaryDirectory(), 'missing')}`;
  const getState = observeState(
    createLinuxHandsFree({ session: address, system: address }, logger),
  );
  await expect.poll(getState).toMatchObject({ status: 'computer_bluetooth_absent' });
});

test('BlueZ alone lacks the hands-free service', async () => {
  const { buses, getState, waitForStatus } = await startLinux();
  await waitForStatus('computer_bluetooth_absent');

  await startBluez(buses.system);

  await expect
    .poll(getState)
    .toMatchObject({ status: 'hands_free_service_missing', adapterAddresses: [ADAPTER_ADDRESS] });
});

test('turning the adapter off is reported', async () => {
  const { buses, getState, waitForStatus } = await startLinux();
  const bluez = await startBluez(buses.system);
  await waitForStatus('hands_free_service_missing');

  bluez.powerOff();

  await expect.poll(getState).toMatchObject({ status: 'computer_bluetooth_off' });
});

describe.each([
  ['PipeWire', (buses) => startPipeWire(buses.session)],
  ['oFono', (buses) => startOfono(buses.system)],
])('with %s', (_name, startTelephony) => {
  async function startConnected() {
    const linux = await startLinux();
    await startBluez(linux.buses.system);
    const telephony = await startTelephony(linux.buses);
    await linux.waitForStatus('ready');
    return { ...linux, ...telephony, listCalls: () => linux.getState().gateways[0].calls };
  }

  test('the connected phone is listed with its Bluetooth name', async () => {
    const { getState, gatewayPath } = await startConnected();
    expect(getState().gateways).toEqual([{ id: gatewayPath, name: 'Pixel', calls: [] }]);
  });

  test('a new call is reported', async () => {
    const { addCall, listCalls, callPath } = await startConnected();
    addCall('+12025550143', 'incoming');
    await expect
      .poll(listCalls)
      .toEqual([{ id: callPath, number: '+12025550143', state: 'incoming' }]);
  });

  test('a withheld number is empty', async () => {
    const { addCall, listCalls } = await startConnected();
    addCall('withheld', 'waiting');
    await expect.poll(listCalls).toMatchObject([{ number: '' }]);
  });

  test('each command calls its method, in order', async () => {
    const { handsFree, service, gatewayPath, gatewayInterface, callPath, callInterface } =
      await startConnected();
    const commands = [
      { type: 'answer', callId: callPath },
      { type: 'sendTones', tones: '1#' },
      { type: 'holdAndAnswer' },
      { type: 'swapCalls' },
      { type: 'hangUp', callId: callPath },
    ];

    await Promise.all(commands.map((command) => handsFree.runCommand(gatewayPath, command)));

    expect(service.commands).toEqual([
      `${callPath} ${callInterface}.Answer`,
      `${gatewayPath} ${gatewayInterface}.SendTones 1#`,
      `${gatewayPath} ${gatewayInterface}.HoldAndAnswer`,
      `${gatewayPath} ${gatewayInterface}.SwapCalls`,
      `${callPath} ${callInterface}.Hangup`,
    ]);
  });

  test('a refused command fails with call_control_failed', async () => {
    const { handsFree, service, gatewayPath } = await startConnected();
    service.isRefusingCommands = true;
    await expect(handsFree.runCommand(gatewayPath, { type: 'swapCalls' })).rejects.toMatchObject({
      code: 'call_control_failed',
    });
  });

  test('the phone disappears when the service exits', async () => {
    const { service, getState } = await startConnected();
    service.bus.disconnect();
    await expect
      .poll(getState)
      .toMatchObject({ status: 'hands_free_service_missing', gateways: [] });
  });
});
