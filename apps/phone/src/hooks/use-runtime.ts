import { createContext, use } from 'react';
import type { AppServices } from '../platform/app-services';
import type { PhoneRuntime } from '../runtime/create-runtime';

export const RuntimeContext = createContext<PhoneRuntime | null>(null);
export const ServicesContext = createContext<AppServices | null>(null);

export function useRuntime(): PhoneRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside AppRoot');
  return runtime;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppRoot');
  return services;
}
