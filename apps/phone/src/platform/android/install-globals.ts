// tweetnacl looks for `crypto` while it loads, so the entry point imports this file first.
import { getRandomValues } from 'expo-crypto';
import { createGlobalTimers } from './global-timers';
import { createScheduler } from './scheduler';

Object.assign(
  globalThis,
  { crypto: { getRandomValues } },
  createGlobalTimers(createScheduler(), clearTimeout),
);
