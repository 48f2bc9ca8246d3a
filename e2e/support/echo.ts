import type { Peer } from '@nearside/link';
import { defineRequest } from '@nearside/protocol';
import { z } from 'zod';

const textSchema = z.object({ text: z.string() });

/** A request that belongs to no feature, for tests of the link itself. */
export const echoRequest = defineRequest({
  type: 'test.echo',
  feature: null,
  isIdempotent: true,
  params: textSchema,
  result: textSchema,
});

export function serveEcho(peer: Peer): void {
  peer.handle(echoRequest, (params) => params);
}
