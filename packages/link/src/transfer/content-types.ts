import type { ContentDefinition } from '@nearside/protocol';
import type { RequestOptions } from '../peer/types';

export interface Content {
  bytes: Uint8Array;
  mime: string;
}

/** Moves in-memory content from one peer to the other, on either route. */
export interface ContentExchange {
  /** Sets the one provider of a content type. It throws a `LinkError` to refuse. */
  provide<Params>(
    definition: ContentDefinition<Params>,
    provider: (params: Params) => Promise<Content>,
  ): void;
  /** Rejects with a `LinkError`. */
  fetch<Params>(
    definition: ContentDefinition<Params>,
    params: Params,
    options?: RequestOptions,
  ): Promise<Content>;
}
