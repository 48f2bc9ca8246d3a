import type { LinkEvent } from '@nearside/protocol';

export type Route = 'lan' | 'relay';

export interface ChannelListener {
  /** `value` is parsed JSON that nothing has validated yet. */
  onMessage(value: unknown): void;
  /** Called once when the channel fails or the other end closes it, but not after `close`. */
  onClose(): void;
}

/** Carries envelopes. It may lose, repeat, reorder or alter them. */
export interface Channel {
  readonly route: Route;
  /** Replaces the listener. Messages that arrived before the first one are delivered to it. */
  listen(listener: ChannelListener): void;
  send(event: LinkEvent): void;
  /** Tells a channel that stores events that these sent events are no longer needed. */
  release(eventIds: string[]): void;
  /** Closes after the events already passed to `send`. */
  close(): void;
}
