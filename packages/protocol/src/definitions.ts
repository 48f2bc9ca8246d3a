import type { z } from 'zod';
import type { FeatureId, PermissionId } from './catalog';

/** What the phone's dispatcher checks before a message leaves or reaches a feature. */
export interface MessageRules {
  /** Unique name, such as `messages.send`. */
  type: string;
  /** The toggle that governs the message; null when it has none. */
  feature: FeatureId | null;
  /** Replaces the permissions that `feature` declares. */
  permissions?: readonly PermissionId[];
  /** Refused with `local_network_required` on the relay. */
  isLanOnly?: boolean;
}

/** A one-way message. It is dropped when no session is open. */
export interface EventDefinition<Payload> extends MessageRules {
  payload: z.ZodType<Payload>;
}

/** A message that is answered with a result or an error code. */
export interface RequestDefinition<Params, Result> extends MessageRules {
  params: z.ZodType<Params>;
  result: z.ZodType<Result>;
  /**
   * True when running the handler again is harmless. Such a request is repeated in any later
   * session. Any other request runs at most once.
   */
  isIdempotent: boolean;
}

/** Binary content that fits in memory, such as an icon, and that the transfer engine carries. */
export interface ContentDefinition<Params> extends MessageRules {
  params: z.ZodType<Params>;
  maxBytes: number;
}

export function defineEvent<Payload>(definition: EventDefinition<Payload>) {
  return definition;
}

export function defineRequest<Params, Result>(definition: RequestDefinition<Params, Result>) {
  return definition;
}

export function defineContent<Params>(definition: ContentDefinition<Params>) {
  return definition;
}
