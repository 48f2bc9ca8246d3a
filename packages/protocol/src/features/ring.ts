import { z } from 'zod';
import { defineEvent, defineRequest } from '../definitions';
import { MINUTE_MS } from '../limits';

export const RING_DURATION_MS = 2 * MINUTE_MS;

export const startRing = defineRequest({
  type: 'ring.start',
  feature: 'ring',
  // A repetition would ring again after the user has stopped it on the phone.
  isIdempotent: false,
  params: z.object({}),
  result: z.object({}),
});

export const stopRing = defineRequest({
  type: 'ring.stop',
  feature: 'ring',
  isIdempotent: true,
  params: z.object({}),
  result: z.object({}),
});

export const ringChanged = defineEvent({
  type: 'ring.changed',
  feature: 'ring',
  payload: z.object({ isRinging: z.boolean() }),
});
