import { QueryClient } from '@tanstack/react-query';
import { createTRPCClient, createWSClient, wsLink } from '@trpc/client';
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';
import { create } from 'zustand';
import type { AppRouter } from '../../main/app-router';
import { TRPC_PATH } from '../../shared/api-paths';
import { getApiSocketUrl } from './urls';

export type ApiInputs = inferRouterInputs<AppRouter>;
export type ApiOutputs = inferRouterOutputs<AppRouter>;

/** `closed` means that the companion has quit, or has restarted with another token. */
export const useCompanionConnection = create<'connecting' | 'open' | 'closed'>(() => 'connecting');

const socketClient = createWSClient({
  url: getApiSocketUrl(TRPC_PATH),
  onOpen: () => useCompanionConnection.setState('open', true),
  onClose: () => useCompanionConnection.setState('closed', true),
});

/** For calls outside React: `api.phones.rename.mutate(...)`. */
export const api = createTRPCClient<AppRouter>({ links: [wsLink({ client: socketClient })] });

// The API is on loopback, so the browser's online state says nothing about it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** Builds the options of `useQuery`, `useMutation` and `useSubscription`. */
export const trpc = createTRPCOptionsProxy<AppRouter>({ client: api, queryClient });
