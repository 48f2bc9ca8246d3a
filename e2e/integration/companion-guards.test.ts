import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import {
  AUTHENTICATION_TIMEOUT_MS,
  MAX_UNAUTHENTICATED_COUNT,
} from '@nearside/desktop/src/main/lan/connection-guard';
import { defineRequest, MAX_ENVELOPE_LENGTH, MB } from '@nearside/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';

const echo = defineRequest({
  type: 'test.echo',
  feature: null,
  params: z.string(),
  result: z.string(),
  isIdempotent: true,
});

async function expectPhoneToAnswer({ getPhonePeer, getDesktopPeer }) {
  getPhonePeer().handle(echo, (value) => value);
  expect(await getDesktopPeer().request(echo, 'hello')).toBe('hello');
}

/** Sends `path` exactly as given, which `fetch` would normalize. */
async function sendRequest(port, path, { method = 'GET', headers = {}, body = undefined } = {}) {
  const [response] = await once(
    request({ host: '127.0.0.1', port, path, method, headers })
      .on('error', () => {})
      .end(body),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

function openConnection(port) {
  const connection = connect(port, '127.0.0.1')
    .on('error', () => {})
    .resume();
  onTestFinished(() => void connection.destroy());
  return connection;
}

function openSocket(port, path, options = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}`, options).on('error', () => {});
  onTestFinished(() => socket.terminate());
  return socket;
}

const countOpenConnections = (connections) => connections.filter(({ closed }) => !closed).length;

describe('the LAN listener', () => {
  test('refuses an oversized frame from its header', async () => {
    const devices = await startPairedDevices();
    const socket = openSocket(devices.desktop.lanPort, '/link');
    await once(socket, 'open');
    socket.send('x'.repeat(MAX_ENVELOPE_LENGTH + 1));
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1009);
    await expectPhoneToAnswer(devices);
  });

  test('closes a socket whose first message is not an envelope', async () => {
    const devices = await startPairedDevices();
    const socket = openSocket(devices.desktop.lanPort, '/link');
    await once(socket, 'open');
    socket.send('{"v":');
    await once(socket, 'close');
    await expectPhoneToAnswer(devices);
  });

  test('refuses an oversized offer lookup before its body arrives', async () => {
    const { desktop } = await startUnpairedDevices();
    const headers = { 'Content-Length': 100 * MB };
    expect((await sendRequest(desktop.lanPort, '/offer', { method: 'POST', headers })).status).toBe(
      413,
    );
  });

  test.each(['/', '/api/trpc', '/../secrets.json', '//'])('serves nothing at %s', async (path) => {
    const { desktop } = await startUnpairedDevices();
    expect((await sendRequest(desktop.lanPort, path)).status).toBe(404);
  });

  test('closes a silent connection at the timeout, but not that of the phone', async () => {
    const devices = await startPairedDevices();
    const connection = openConnection(devices.desktop.lanPort);
    await sendRequest(devices.desktop.lanPort, '/');
    const routes = [];
    devices.getDesktopPeer().store.subscribe(({ route }) => routes.push(route));
    await devices.clock.advance(AUTHENTICATION_TIMEOUT_MS);
    await expect.poll(() => connection.closed).toBe(true);
    expect(routes).not.toContain(null);
  });

  test('bounds a flood of connections while the phone keeps working', async () => {
    const devices = await startPairedDevices();
    const connections = Array.from({ length: 3 * MAX_UNAUTHENTICATED_COUNT }, () =>
      openConnection(devices.desktop.lanPort),
    );
    await expect.poll(() => countOpenConnections(connections)).toBe(MAX_UNAUTHENTICATED_COUNT);
    await expectPhoneToAnswer(devices);
  });

  test('lets the phone connect while a flood holds every slot', async () => {
    const devices = await startPairedDevices();
    await devices.phone.stop();
    const connections = Array.from({ length: 2 * MAX_UNAUTHENTICATED_COUNT }, () =>
      openConnection(devices.desktop.lanPort),
    );
    await expect.poll(() => countOpenConnections(connections)).toBe(MAX_UNAUTHENTICATED_COUNT);
    await devices.phone.restart();
    await devices.waitForRoute('lan');
    expect(countOpenConnections(connections)).toBeGreaterThan(MAX_UNAUTHENTICATED_COUNT / 2);
  });
});

describe('the loopback listener', () => {
  async function startApi() {
    const { addDesktop, directory } = await startUnpairedDevices();
    const uiDirectory = join(directory, 'ui');
    await mkdir(uiDirectory);
    await writeFile(join(uiDirectory, 'index.html'), 'the UI');
    await writeFile(join(directory, 'private.txt'), 'private text');
    const url = new URL((await addDesktop({ uiDirectory })).uiUrl);
    return { port: url.port, origin: url.origin, token: url.searchParams.get('token') };
  }

  test('accepts a socket with the token and its own origin', async () => {
    const { port, origin, token } = await startApi();
    await expect(
      once(openSocket(port, `/api/trpc?token=${token}`, { origin }), 'open'),
    ).resolves.toEqual([]);
  });

  describe.each([
    ['no token', () => ({ query: '' })],
    ['a wrong token', (token) => ({ query: `token=${'x'.repeat(token.length)}` })],
    [
      'a foreign Origin',
      (token) => ({ query: `token=${token}`, headers: { Origin: 'https://example.com' } }),
    ],
    [
      'the Origin of another local port',
      (token) => ({ query: `token=${token}`, headers: { Origin: 'http://127.0.0.1:1' } }),
    ],
    ['a foreign Host', (token) => ({ query: `token=${token}`, headers: { Host: 'example.com' } })],
  ])('given %s', (_description, createRequest) => {
    test('refuses a socket', async () => {
      const { port, token } = await startApi();
      const { query, headers } = createRequest(token);
      await expect(
        once(openSocket(port, `/api/trpc?${query}`, { headers }), 'open'),
      ).rejects.toThrow('403');
    });

    test('refuses a request', async () => {
      const { port, token } = await startApi();
      const { query, headers } = createRequest(token);
      expect((await sendRequest(port, `/api/content?${query}`, { headers })).status).toBe(403);
    });
  });

  test.each([
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/..%2fprivate.txt',
    '/..\\private.txt',
    '/%00.js',
    '/%E0%A4%A.js',
  ])('serves no file for %s', async (path) => {
    const { port } = await startApi();
    const { status, body } = await sendRequest(port, path);
    expect(status).toBe(404);
    expect(body).not.toContain('private text');
  });

  test('serves the UI with a policy that allows only its own scripts', async () => {
    const { port } = await startApi();
    const { body, headers } = await sendRequest(port, '/');
    expect(body).toBe('the UI');
    expect(headers['content-security-policy']).toContain("default-src 'none'; script-src 'self';");
  });
});
