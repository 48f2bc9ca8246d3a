import type { Backend, ReadonlyStore } from '@nearside/link';
import { z } from 'zod';
import type { StoredValue } from '../db/stored-value';

export const modelListSchema = z.object({ models: z.array(z.string()).default([]) });
type ModelList = z.infer<typeof modelListSchema>;

/** `pattern` matches the whole model name, in any case; `*` stands for any text. */
export function matchesModel(pattern: string, model: string): boolean {
  const literals = pattern
    .trim()
    .split('*')
    .map((literal) => literal.replace(/[\\^$.+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`^${literals.join('.*')}$`, 'i').test(model.trim());
}

export interface SupportedModels {
  readonly store: ReadonlyStore<ModelList>;
  isSupported(): boolean;
  /** Rejects, and keeps the cached list, when the backend cannot be reached. */
  refresh(): Promise<void>;
}

export function createSupportedModels(
  cache: StoredValue<ModelList>,
  backend: Backend | null,
  model: string,
): SupportedModels {
  return {
    store: cache.store,
    isSupported: () =>
      cache.store.getState().models.some((pattern) => matchesModel(pattern, model)),
    async refresh() {
      if (!backend) return;
      const models = await backend.getSupportedModels();
      await cache.update(() => ({ models }));
    },
  };
}
