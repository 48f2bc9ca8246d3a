import {
  getErrorCode,
  LinkError,
  MINUTE_MS,
  type ErrorCode,
  type EventDefinition,
  type FrameOf,
  type MessageRules,
  type RequestDefinition,
} from '@nearside/protocol';
import type { Logger } from '../ports/logger';
import type { Scheduler, Unsubscribe } from '../ports/scheduler';
import { logFailure, runInBackground } from '../tasks/run-in-background';
import type { RequestHandler } from './types';

/** Covers the difference between two sessions' estimates of one deadline. */
const ANSWER_RETENTION_MARGIN_MS = MINUTE_MS;

export type Answer = FrameOf<'response' | 'failure'>;

interface Registration {
  definition: RequestDefinition<unknown, unknown>;
  handler: RequestHandler<unknown, unknown>;
}

interface Subscription {
  definition: EventDefinition<unknown>;
  listener(payload: unknown): void | Promise<void>;
}

export interface DispatcherOptions {
  scheduler: Scheduler;
  logger: Logger;
  getRefusal(rules: MessageRules): ErrorCode | null;
}

/** The one gate between incoming messages and features: it authorizes, validates and deduplicates. */
export class Dispatcher {
  private readonly registrations = new Map<string, Registration>();
  private readonly subscriptions = new Map<string, Subscription[]>();
  /** The answers to requests that are not idempotent, oldest first. */
  private readonly answers = new Map<string, { answer: Promise<Answer>; deadline: number }>();

  constructor(private readonly options: DispatcherOptions) {}

  handle<Params, Result>(
    definition: RequestDefinition<Params, Result>,
    handler: RequestHandler<Params, Result>,
  ): void {
    if (this.registrations.has(definition.type)) {
      throw new Error(`request type "${definition.type}" already has a handler`);
    }
    this.registrations.set(definition.type, {
      definition,
      handler: handler as Registration['handler'],
    });
  }

  subscribe<Payload>(
    definition: EventDefinition<Payload>,
    listener: (payload: Payload) => void | Promise<void>,
  ): Unsubscribe {
    const subscription: Subscription = { definition, listener };
    const listSubscriptions = () => this.subscriptions.get(definition.type) ?? [];
    this.subscriptions.set(definition.type, [...listSubscriptions(), subscription]);
    return () => {
      this.subscriptions.set(
        definition.type,
        listSubscriptions().filter((other) => other !== subscription),
      );
    };
  }

  dispatchEvent(frame: FrameOf<'event'>): void {
    const { logger, getRefusal } = this.options;
    for (const { definition, listener } of this.subscriptions.get(frame.type) ?? []) {
      if (getRefusal(definition)) continue;
      const deliver = async () => listener(definition.payload.parse(frame.payload));
      runInBackground(logger, definition.type, deliver());
    }
  }

  /** Never rejects. A repeated request gets the answer of its first run. */
  dispatchRequest(frame: FrameOf<'request'>): Promise<Answer> {
    const earlier = this.answers.get(frame.id);
    if (earlier) return earlier.answer;

    const registration = this.registrations.get(frame.type);
    if (!registration)
      return Promise.resolve({ kind: 'failure', id: frame.id, code: 'unsupported' });

    const answer = this.runHandler(registration, frame).then(
      (result): Answer => ({ kind: 'response', id: frame.id, result }),
      (error: unknown): Answer => {
        logFailure(this.options.logger, registration.definition.type, error);
        return { kind: 'failure', id: frame.id, code: getErrorCode(error) };
      },
    );
    if (!registration.definition.isIdempotent) {
      this.deleteExpiredAnswers();
      this.answers.set(frame.id, { answer, deadline: frame.deadline });
    }
    return answer;
  }

  private async runHandler(
    { definition, handler }: Registration,
    { params, deadline }: FrameOf<'request'>,
  ): Promise<unknown> {
    if (this.options.scheduler.getMonotonicTime() > deadline) {
      throw new LinkError('timeout', `request ${definition.type} arrived after its deadline`);
    }
    const refusal = this.options.getRefusal(definition);
    if (refusal) throw new LinkError(refusal);
    const parsed = definition.params.safeParse(params);
    if (!parsed.success) {
      throw new LinkError(
        'invalid_request',
        `params of ${definition.type} do not match the schema`,
      );
    }
    return handler(parsed.data, { deadline });
  }

  private deleteExpiredAnswers(): void {
    const cutoff = this.options.scheduler.getMonotonicTime() - ANSWER_RETENTION_MARGIN_MS;
    for (const [id, { deadline }] of this.answers) {
      if (deadline > cutoff) return;
      this.answers.delete(id);
    }
  }
}
