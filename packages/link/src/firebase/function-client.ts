import {
  createRandomBytes,
  encodeBase64,
  LinkError,
  signStatement,
  type KeyPair,
  type Statement,
} from '@nearside/protocol';
import {
  callables,
  getProofStatement,
  PROOF_NONCE_BYTES,
  refusalSchema,
  type CallableName,
  type CallableParams,
  type CallableResult,
} from '@nearside/protocol/features/backend';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { PairingRevokedError } from '../ports/backend';
import type { Logger } from '../ports/logger';
import { createApp, splitHost } from './app';
import type { FirebaseConfig } from './config';
import { getFailureCode } from './operation';
import type { ServerClock } from './server-clock';

type GrantCallableName = 'openPairingOffer' | 'claimPairingOffer' | 'pairCustomToken';

/** Calls the Cloud Functions, signed out. A refusal rejects with a `LinkError`. */
export interface FunctionClient {
  call<Name extends CallableName>(
    name: Name,
    params: CallableParams<Name>,
  ): Promise<CallableResult<Name>>;
  /** Adds a proof of `keyPair` for `subject`, and synchronizes the clock with the answer. */
  requestGrant<Name extends GrantCallableName>(
    name: Name,
    params: Omit<CallableParams<Name>, 'proof'>,
    subject: Statement,
    keyPair: KeyPair,
  ): Promise<CallableResult<Name>>;
}

class ProofExpiredError extends Error {
  constructor(readonly serverTime: number) {
    super('proof.issuedAt is too far from the server time');
  }
}

function translateRefusal(name: CallableName, error: unknown): unknown {
  const refusal = error instanceof FunctionsError && refusalSchema.safeParse(error.details).data;
  if (!refusal) return error;
  if (refusal.code === 'proof_expired') return new ProofExpiredError(refusal.serverTime);
  if (refusal.code === 'pairing_revoked') return new PairingRevokedError(refusal.revocation);
  return new LinkError(refusal.code, `${name} refused the request with ${refusal.code}`);
}

export function createFunctionClient(
  config: FirebaseConfig,
  clock: ServerClock,
  logger: Logger,
): FunctionClient {
  const functions = getFunctions(createApp(config), config.region);
  if (config.emulators)
    connectFunctionsEmulator(functions, ...splitHost(config.emulators.functions));

  async function call<Name extends CallableName>(name: Name, params: object) {
    try {
      const { data } = await httpsCallable(functions, name)(params);
      return callables[name].result.parse(data) as CallableResult<Name>;
    } catch (error) {
      logger.log('backend.call_failed', { callable: name, code: getFailureCode(error) });
      throw translateRefusal(name, error);
    }
  }

  return {
    call,
    async requestGrant(name, params, subject, keyPair) {
      function callWithProof() {
        const fields = {
          issuedAt: clock.getTime(),
          nonce: encodeBase64(createRandomBytes(PROOF_NONCE_BYTES)),
        };
        const signature = signStatement(getProofStatement(subject, fields), keyPair);
        return call(name, { ...params, proof: { ...fields, signature } });
      }

      const grant = await callWithProof().catch((error: unknown) => {
        if (!(error instanceof ProofExpiredError)) throw error;
        clock.synchronize(error.serverTime);
        return callWithProof();
      });
      clock.synchronize(grant.serverTime);
      return grant;
    },
  };
}
