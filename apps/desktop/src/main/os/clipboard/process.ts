import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createRequire } from 'node:module';
import type * as NativeClipboard from '@crosscopy/clipboard';
import { createSerialQueue } from '@nearside/link';
import { LinkError, SECOND_MS } from '@nearside/protocol';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;

/** Calls the native module's functions on request. Its argument is the module's path. */
const CHILD_SCRIPT = `
const native = require(process.argv[1]);
const functions = {
  ...native,
  getBuffer: async (format) => Uint8Array.from(await native.getBuffer(format)),
  startWatch: () => void (globalThis.watcher = native.startWatch(() => process.send('change'))),
};
process.on('message', async ({ name, args }) => {
  try {
    process.send({ result: await functions[name](...args) });
  } catch (error) {
    process.send({ error: error.message });
  }
});
process.on('disconnect', () => process.exit());
`;

type NativeFunctions = Omit<typeof NativeClipboard, 'getBuffer' | 'startWatch'> & {
  getBuffer(format: string): Uint8Array;
  startWatch(): void;
};
type Signature<Name extends keyof NativeFunctions> = Extract<
  NativeFunctions[Name],
  (...args: never[]) => unknown
>;

export interface ClipboardProcess {
  /** Rejects with `clipboard_unavailable`. */
  call<Name extends keyof NativeFunctions>(
    name: Name,
    ...args: Parameters<Signature<Name>>
  ): Promise<Awaited<ReturnType<Signature<Name>>>>;
  /** Runs `listener` for each change after `startWatch`. */
  onChange(listener: () => void): void;
  /** Resolves when the process has ended, for any reason. */
  waitForExit(): Promise<void>;
  stop(): void;
}

/**
 * Runs `@crosscopy/clipboard` in a child process. On X11 each of its calls leaks a thread and
 * connections to the X server, whose number of clients is limited; only an exit frees them. A
 * missing binary or a native crash also ends only the child.
 */
export function startClipboardProcess(environment: NodeJS.ProcessEnv): ClipboardProcess {
  const modulePath = createRequire(import.meta.url).resolve('@crosscopy/clipboard');
  const child = spawn(process.execPath, ['--eval', CHILD_SCRIPT, modulePath], {
    env: environment,
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    windowsHide: true,
  });
  // The child exits when its parent does, and must not keep the parent alive.
  child.unref();
  child.channel?.unref();
  const exitController = new AbortController();
  child.on('error', () => exitController.abort());
  child.on('exit', () => exitController.abort());
  const enqueue = createSerialQueue();

  async function waitForAnswer() {
    const timer = setTimeout(() => child.kill(), CALL_TIMEOUT_MS);
    try {
      for await (const [message] of on(child, 'message', { signal: exitController.signal })) {
        if (message === 'change') continue;
        if ('error' in message) throw new Error(message.error);
        return message.result;
      }
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    call: (name, ...args) =>
      enqueue(async () => {
        try {
          child.send({ name, args });
          return await waitForAnswer();
        } catch (cause) {
          throw new LinkError('clipboard_unavailable', `${name} failed`, { cause });
        }
      }),
    onChange(listener) {
      child.on('message', (message) => {
        if (message === 'change') listener();
      });
    },
    async waitForExit() {
      if (!exitController.signal.aborted) await once(exitController.signal, 'abort');
    },
    stop: () => void child.kill(),
  };
}
