import type { Logger } from '@nearside/link';
import { createLinuxHandsFree } from './linux';
import type { HandsFree } from './types';
import { createUnsupportedHandsFree } from './unsupported';

export function createHandsFree(platform: NodeJS.Platform, logger: Logger): HandsFree {
  if (platform === 'win32') return createUnsupportedHandsFree('windows_unsupported');
  if (platform === 'darwin') return createUnsupportedHandsFree('macos_unsupported');
  return createLinuxHandsFree({ session: 'session', system: 'system' }, logger);
}
