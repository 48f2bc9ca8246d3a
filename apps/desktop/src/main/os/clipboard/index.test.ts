import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSystemClipboard } from '.';

const PNG_URL = new URL('../../../../../phone/assets/icon.png', import.meta.url);
const PNG_HEADER_BYTES = 24;
const POLL_OPTIONS = { timeout: 10_000 };

const canRunX11 =
  process.platform === 'linux' &&
  process.arch === 'x64' &&
  ['Xvfb', 'xclip'].every((program) => !spawnSync(program, ['-help']).error);

it.runIf(process.platform === 'linux')('is unavailable without a display', async () => {
  const clipboard = createSystemClipboard({ platform: 'linux', env: {} });
  expect(await clipboard.isAvailable()).toBe(false);
  await expect(clipboard.read()).rejects.toMatchObject({ code: 'clipboard_unavailable' });
});

describe.runIf(canRunX11)('on an X server', { timeout: 30_000 }, () => {
  let server;
  let env;
  let clipboard;

  beforeEach(async () => {
    server = spawn('Xvfb', ['-displayfd', '1', '-noreset', '-screen', '0', '16x16x24'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const [displayNumber] = await once(server.stdout, 'data');
    env = { PATH: process.env.PATH, DISPLAY: `:${String(displayNumber).trim()}` };
    clipboard = createSystemClipboard({ platform: 'linux', env });
  });

  afterEach(async () => {
    server.kill();
    await once(server, 'exit');
  });

  async function pasteWithXclip(format) {
    const args = ['-selection', 'clipboard', '-target', format, '-out'];
    return (await promisify(execFile)('xclip', args, { env, encoding: 'buffer' })).stdout;
  }

  async function copyWithXclip(format, content) {
    const args = ['-selection', 'clipboard', '-target', format];
    spawn('xclip', args, { env, stdio: ['pipe', 'ignore', 'ignore'] }).stdin.end(content);
    await expect.poll(() => pasteWithXclip(format), POLL_OPTIONS).toEqual(Buffer.from(content));
  }

  it('reports an empty clipboard', async () => {
    await expect(clipboard.read()).rejects.toMatchObject({ code: 'clipboard_empty' });
  });

  it('reads text that another program copied', async () => {
    await copyWithXclip('UTF8_STRING', ' Grüße 👋\n');
    expect(await clipboard.read()).toEqual({ type: 'text', text: ' Grüße 👋\n' });
  });

  it('reads the original bytes of a copied PNG', async () => {
    const png = await readFile(PNG_URL);
    await copyWithXclip('image/png', png);
    expect(png.equals((await clipboard.read()).bytes)).toBe(true);
  });

  it('serves the latest written text to another program', async () => {
    await clipboard.write({ type: 'text', text: 'first' });
    await clipboard.write({ type: 'text', text: '第二' });
    expect(String(await pasteWithXclip('UTF8_STRING'))).toBe('第二');
  });

  it('serves a written image with its dimensions', async () => {
    const png = await readFile(PNG_URL);
    await clipboard.write({ type: 'image', mime: 'image/png', bytes: png });
    const pasted = await pasteWithXclip('image/png');
    expect(pasted.subarray(0, PNG_HEADER_BYTES)).toEqual(png.subarray(0, PNG_HEADER_BYTES));
  });

  it('reports a copy to a watcher', async () => {
    const controller = new AbortController();
    const listener = vi.fn();
    const watching = clipboard.watch(listener, controller.signal);
    // The native watcher does not report when it has subscribed.
    await vi.waitFor(
      async () => {
        await copyWithXclip('UTF8_STRING', 'copied');
        expect(listener).toHaveBeenCalled();
      },
      { ...POLL_OPTIONS, interval: 300 },
    );
    controller.abort();
    await watching;
  });
});
