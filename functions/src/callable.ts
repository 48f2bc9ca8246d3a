import {
  callables,
  type CallableName,
  type CallableParams,
  type CallableResult,
} from '@nearside/protocol/features/backend';
import { onCall, type Request } from 'firebase-functions/v2/https';
import { createRefusal } from './refusal';

/** `region` must equal the clients' `EXPO_PUBLIC_FIREBASE_REGION`. */
export const FUNCTION_OPTIONS = { region: 'us-central1', maxInstances: 10 };

/** Google's front end appends the caller's address; the caller controls any earlier entries. */
function getClientAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? request.socket.remoteAddress ?? '';
}

/** Defines a callable whose handler receives validated parameters. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: (
    params: CallableParams<Name>,
    clientAddress: string,
  ) => Promise<CallableResult<Name> | void>,
) {
  return onCall(FUNCTION_OPTIONS, async ({ data, rawRequest }) => {
    const parsed = callables[name].params.safeParse(data);
    if (!parsed.success) {
      const paths = parsed.error.issues.slice(0, 5).map((issue) => issue.path.join('.'));
      throw createRefusal({ code: 'invalid_request' }, `invalid parameters: ${paths.join(', ')}`);
    }
    return (await handler(parsed.data as CallableParams<Name>, getClientAddress(rawRequest))) ?? {};
  });
}
