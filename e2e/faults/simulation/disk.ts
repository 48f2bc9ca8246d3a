// Wraps `node:fs`, so it must load before any module that keeps a reference to one of its functions.
// Calls outside the mounted directory are unchanged.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { promisify } from 'node:util';

export interface Mount {
  directory: string;
  /** Resolves when an asynchronous operation on `path` takes effect. */
  waitForLatency(path: string): Promise<void>;
  /** Runs before each operation that changes `path`, and throws to fail it. */
  checkChange(path: string, needsSpace: boolean): void;
}

const READS = ['read', 'readFile', 'readdir', 'stat', 'lstat', 'fstat', 'statfs', 'realpath'];
const WRITES = ['write', 'writev', 'writeFile', 'appendFile'];
const CHANGES = ['open', 'mkdir', 'rename', 'link', 'unlink', 'rm', 'rmdir', 'utimes', 'chmod'];
/** A kill does not lose the page cache, so these only take time. */
const SYNCS = ['fsync', 'fdatasync'];

const pathsByDescriptor = new Map<number, string>();
let mount: Mount | null = null;

function findMountedPath(target: unknown): string | undefined {
  const path = typeof target === 'number' ? pathsByDescriptor.get(target) : target;
  return mount && typeof path === 'string' && path.startsWith(mount.directory) ? path : undefined;
}

function wrapSyncFunction(name: string) {
  const original = fs[`${name}Sync`];
  const wrapper = (target, ...args) => {
    const path = findMountedPath(target);
    if (!path) return original(target, ...args);
    if (SYNCS.includes(name)) return undefined;
    const isReadOnly = name === 'open' && (args[0] ?? 'r') === 'r';
    if (name === 'close') pathsByDescriptor.delete(target);
    else if (!isReadOnly) mount!.checkChange(path, WRITES.includes(name));
    const result = original(target, ...args);
    if (name === 'open') pathsByDescriptor.set(result, path);
    return result;
  };
  fs[`${name}Sync`] = wrapper;
}

/** Runs the synchronous variant after a virtual delay, so that no thread pool decides the order. */
async function runDelayed(name: string, path: string, args: unknown[]) {
  await mount!.waitForLatency(path);
  return fs[`${name}Sync`](...args);
}

function wrapCallbackFunction(name: string) {
  const original = fs[name];
  const wrapper = (...args) => {
    const path = findMountedPath(args[0]);
    if (!path) return original(...args);
    const callback = args.pop();
    runDelayed(name, path, args).then((result) => callback(null, result, args[1]), callback);
  };
  // A symbol on `read` and `write` tells `promisify` the names of their results.
  for (const symbol of Object.getOwnPropertySymbols(original)) {
    if (symbol !== promisify.custom) wrapper[symbol] = original[symbol];
  }
  fs[name] = Object.assign(wrapper, original);
}

function wrapPromiseFunction(name: string) {
  const original = fs.promises[name];
  fs.promises[name] = (...args) => {
    const path = findMountedPath(args[0]);
    return path ? runDelayed(name, path, args) : original(...args);
  };
}

for (const name of [...READS, ...WRITES, ...CHANGES, ...SYNCS, 'chown', 'close']) {
  if (!READS.includes(name)) wrapSyncFunction(name);
  wrapCallbackFunction(name);
  if (name in fs.promises && name !== 'open') wrapPromiseFunction(name);
}
syncBuiltinESMExports();

/** Returns the function that ends the mount, which returns the paths that are still open. */
export function mountDirectory(nextMount: Mount): () => string[] {
  mount = nextMount;
  return () => {
    mount = null;
    const openPaths = [...pathsByDescriptor.values()];
    pathsByDescriptor.clear();
    return openPaths;
  };
}
