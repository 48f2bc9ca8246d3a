import {
  LinkError,
  parseErrorCode,
  SECOND_MS,
  type ErrorCode,
  type FrameOf,
  type RequestDefinition,
} from '@nearside/protocol';
import type { Scheduler } from '../ports/scheduler';
import type { OpenSession } from './open-session';
import type { RequestOptions } from './types';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

interface PendingRequest {
  definition: RequestDefinition<unknown, unknown>;
  params: unknown;
  deadline: number;
  lastSession: OpenSession;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** The requests that wait for an answer. They outlive the session that first carried them. */
export class OutgoingRequests {
  private readonly requests = new Map<string, PendingRequest>();
  private requestCount = 0;

  /** `instanceId` keeps ids unique across restarts of this process. */
  constructor(
    private readonly scheduler: Scheduler,
    private readonly instanceId: string,
  ) {}

  async send<Params, Result>(
    session: OpenSession,
    definition: RequestDefinition<Params, Result>,
    params: Params,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
  ): Promise<Result> {
    if (signal?.aborted) throw new LinkError('cancelled', `request ${definition.type} was aborted`);
    const id = `${this.instanceId}/${++this.requestCount}`;
    const deadline = this.scheduler.getMonotonicTime() + timeoutMs;
    const cancelTimeout = this.scheduler.schedule(timeoutMs, () => this.reject(id, 'timeout'));
    const abort = () => this.reject(id, 'cancelled');
    signal?.addEventListener('abort', abort);

    try {
      const result = await new Promise((resolve, reject) => {
        const request = { definition, params, deadline, lastSession: session, resolve, reject };
        this.requests.set(id, request);
        this.transmit(id, request, session);
      });
      const parsed = definition.result.safeParse(result);
      if (parsed.success) return parsed.data;
      const code = definition.isIdempotent ? 'invalid_request' : 'outcome_unknown';
      throw new LinkError(code, `result of ${definition.type} does not match its schema`);
    } finally {
      this.requests.delete(id);
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  }

  receive(frame: FrameOf<'response' | 'failure'>): void {
    if (frame.kind === 'response') this.requests.get(frame.id)?.resolve(frame.result);
    else this.reject(frame.id, parseErrorCode(frame.code));
  }

  /**
   * Repeats the unanswered requests of earlier sessions. The peer recognizes a repeat unless it
   * has restarted, so after a restart only idempotent requests are repeated.
   */
  resend(session: OpenSession): void {
    for (const [id, request] of this.requests) {
      if (request.lastSession === session) continue;
      const isSameInstance = request.lastSession.ready.instanceId === session.ready.instanceId;
      const isRouteAllowed = !request.definition.isLanOnly || session.dataPath.route === 'lan';
      if (isRouteAllowed && (isSameInstance || request.definition.isIdempotent)) {
        this.transmit(id, request, session);
      } else {
        this.reject(id, 'outcome_unknown');
      }
    }
  }

  rejectAll(): void {
    for (const id of this.requests.keys()) this.reject(id, 'outcome_unknown');
  }

  private transmit(id: string, request: PendingRequest, openSession: OpenSession): void {
    const { session } = openSession;
    request.lastSession = openSession;
    const deadline = session.toPeerTime(request.deadline);
    try {
      session.send({
        kind: 'request',
        id,
        type: request.definition.type,
        deadline,
        params: request.params,
      });
    } catch (error) {
      request.reject(error);
    }
  }

  private reject(id: string, code: ErrorCode): void {
    const request = this.requests.get(id);
    request?.reject(new LinkError(code, `request ${request.definition.type} failed with ${code}`));
  }
}
